"""Inserts calls to `hooks.Hooks` into a program, because MicroPython has no `sys.settrace`.

Every edit stays within its line, so line numbers in tracebacks refer to the original source.
"""

import re

from statements import Statement

TYPE_CHECKING = False
if TYPE_CHECKING:
    # A step number, and its line number if another line has the same marker.
    Marker = tuple[int, int | None]

HOOKS_NAME = "_trundle"

STEP_MARKER_PATTERN = re.compile(rb"#\s*step (\d+)\s*$")
FIRST_WORD_PATTERN = re.compile(rb"@|\w*")
FOR_TARGET_PATTERN = re.compile(rb"for.*?\Win(\W)")

# Compound statements that a call cannot precede on the same line. Their markers are ignored.
UNHOOKED_KEYWORDS = (b"@", b"async", b"class", b"def", b"except", b"finally", b"try", b"with")


def instrument_source(source: bytes, statements: list[Statement]) -> bytes:
    """`source` must compile, and `statements` is the result of `split_statements(source)`."""
    parts = []
    copied_offset = 0
    repeated_steps = _find_repeated_steps(source)
    for index, statement in enumerate(statements):
        marker = _get_marker(statement, repeated_steps)
        for start, end, text in _get_edits(statements, index, marker):
            parts.append(source[copied_offset : statement.offset + start])
            parts.append(text.encode())
            copied_offset = statement.offset + end
    parts.append(source[copied_offset:])
    return b"".join(parts)


def _get_edits(
    statements: list[Statement], index: int, marker: Marker | None
) -> list[tuple[int, int, str]]:
    """Returns (start, end, replacement) triples, with offsets relative to the statement."""
    statement = statements[index]
    keyword = _get_keyword(statement)

    if keyword == b"while":
        line_range = f"{statement.first_line}, {_get_body_last_line(statements, index)}"
        prefix = (
            f" {HOOKS_NAME}.enter_condition({marker}, {line_range})"
            f" and {HOOKS_NAME}.exit_condition({statement.first_line}, ("
        )
        return _wrap_expression(statement, len(keyword), prefix, "))")
    if keyword == b"for":
        prefix = f" {HOOKS_NAME}.iterate_items({marker}, ("
        return _wrap_expression(statement, _find_iterable_offset(statement), prefix, "))")
    if marker is None or keyword in UNHOOKED_KEYWORDS:
        return []

    call = f"{HOOKS_NAME}.enter_step({marker})"
    if keyword in (b"if", b"elif"):
        return _wrap_expression(statement, len(keyword), f" {call} and (", ")")
    if keyword == b"else":
        return [(0, len(keyword), f"elif {call}")] if _follows_if(statements, index) else []
    return [(0, 0, f"{call}; ")]


def _get_keyword(statement: Statement) -> bytes:
    match = FIRST_WORD_PATTERN.match(statement.outline)
    return match.group(0) if match else b""


def _parse_step(text: bytes) -> int | None:
    match = STEP_MARKER_PATTERN.search(text)
    return int(match.group(1)) if match else None


def _find_repeated_steps(source: bytes) -> set[int]:
    """Reads physical lines as the app does, so a commented-out copy of a marker counts too."""
    seen_steps = set()
    repeated_steps = set()
    for line in source.split(b"\n"):
        step = _parse_step(line)
        if step is None:
            continue
        if step in seen_steps:
            repeated_steps.add(step)
        seen_steps.add(step)
    return repeated_steps


def _get_marker(statement: Statement, repeated_steps: set[int]) -> Marker | None:
    step = _parse_step(statement.comment)
    if step is None or statement.first_line != statement.last_line:
        return None
    return step, (statement.first_line if step in repeated_steps else None)


def _get_body_last_line(statements: list[Statement], index: int) -> int:
    indent = statements[index].indent
    while index + 1 < len(statements) and statements[index + 1].indent > indent:
        index += 1
    return statements[index].last_line


def _follows_if(statements: list[Statement], index: int) -> bool:
    """Whether the `else` at `index` belongs to an `if`, rather than to a loop or a `try`."""
    indent = statements[index].indent
    index -= 1
    while statements[index].indent > indent:
        index -= 1
    return _get_keyword(statements[index]) in (b"if", b"elif")


def _find_iterable_offset(statement: Statement) -> int:
    """Returns the offset after the `in` of a `for` header."""
    match = FOR_TARGET_PATTERN.match(statement.outline)
    if match is None:
        raise SyntaxError(f"no 'in' in the for statement at line {statement.first_line}")
    return len(match.group(0)) - len(match.group(1))


def _wrap_expression(
    statement: Statement, start: int, prefix: str, suffix: str
) -> list[tuple[int, int, str]]:
    """Returns the edits that enclose the text from `start` to the colon that ends the header."""
    end = statement.outline.replace(b":=", b"??").index(b":", start)
    return [(start, start, prefix), (end, end, suffix)]
