"""Splits Python source into logical lines. The source need not be valid.

It works on bytes, because indexing a `str` takes linear time in MicroPython.
"""

# MicroPython's compiler recurses with no stack check, so deeper nesting can crash the board.
MAX_NESTING_DEPTH = 20
TAB_WIDTH = 8

NEWLINE = ord("\n")
BACKSLASH = ord("\\")
HASH = ord("#")
SPACE = ord(" ")
TAB = ord("\t")
MASK = ord("?")
UNDERSCORE = ord("_")
MAX_ASCII = 127
QUOTES = tuple(b"\"'")
OPENING_BRACKETS = tuple(b"([{")
CLOSING_BRACKETS = tuple(b")]}")

NESTING_ERROR = f"NestingError: nesting is deeper than {MAX_NESTING_DEPTH} levels"
UNCLOSED_ERROR = "SyntaxError: a bracket or a quote is never closed"
UNINDENT_ERROR = "IndentationError: the indentation matches no outer level"


class SourceError(Exception):
    """A mistake at which MicroPython's compiler would crash, or would name another line."""

    def __init__(self, line_number: int, description: str) -> None:
        super().__init__(description)
        self.line_number = line_number
        self.description = description


class Statement:
    """A logical line.

    `outline` has the length of its source text without the indentation and the trailing comment.
    Strings, brackets and their contents are masked with "?", so a search finds only top-level
    tokens. Non-ASCII bytes, which MicroPython reads as part of a name, become "_".
    """

    def __init__(self, offset: int, first_line: int, indent: int) -> None:
        self.offset = offset
        self.first_line = first_line
        self.last_line = first_line
        self.indent = indent
        self.outline = b""
        self.comment = b""


def split_statements(source: bytes) -> list[Statement]:
    """`source` has LF line endings. Raises SourceError for bad indentation or brackets."""
    statements = []
    open_indents = [0]
    offset = 0
    line_number = 1
    while offset < len(source):
        indent = 0
        while offset < len(source) and source[offset] in (SPACE, TAB):
            indent += 1 if source[offset] == SPACE else TAB_WIDTH - indent % TAB_WIDTH
            offset += 1
        statement = Statement(offset, line_number, indent)
        end_offset = _scan_statement(source, statement)
        statement.last_line += source.count(b"\n", offset, end_offset)
        offset = end_offset + 1
        line_number = statement.last_line + 1
        if statement.outline:
            statements.append(statement)
            open_indents = _apply_indent(open_indents, statement)
    return statements


def _apply_indent(open_indents: list[int], statement: Statement) -> list[int]:
    """Returns the indents of the blocks that are open at `statement`, outermost first."""
    indent = statement.indent
    if indent < open_indents[-1] and indent not in open_indents:
        raise SourceError(statement.first_line, UNINDENT_ERROR)
    outer_indents = [outer for outer in open_indents if outer < indent]
    if len(outer_indents) > MAX_NESTING_DEPTH:
        raise SourceError(statement.first_line, NESTING_ERROR)
    return outer_indents + [indent]


def _scan_statement(source: bytes, statement: Statement) -> int:
    """Sets the outline and comment of `statement`. Returns the offset of its final newline."""
    outline = bytearray()
    bracket_depth = 0
    offset = statement.offset
    while offset < len(source) and (source[offset] != NEWLINE or bracket_depth > 0):
        byte = source[offset]
        end_offset = offset + 1
        if byte == HASH:
            end_offset = _find_line_end(source, offset)
            if bracket_depth == 0:
                statement.comment = source[offset:end_offset]
                offset = end_offset
                break
        elif byte in QUOTES:
            end_offset = _find_string_end(source, offset)
            byte = MASK
        elif byte == BACKSLASH:
            end_offset = offset + 2
            byte = SPACE
        elif byte > MAX_ASCII:
            byte = UNDERSCORE
        elif byte in OPENING_BRACKETS:
            bracket_depth += 1
            if bracket_depth > MAX_NESTING_DEPTH:
                raise SourceError(statement.first_line, NESTING_ERROR)
        elif byte in CLOSING_BRACKETS:
            bracket_depth = max(0, bracket_depth - 1)
            byte = MASK
        while offset < end_offset:
            outline.append(MASK if bracket_depth > 0 else byte)
            offset += 1
    if bracket_depth > 0:
        raise SourceError(statement.first_line, UNCLOSED_ERROR)
    statement.outline = bytes(outline).rstrip()
    return offset


def _find_line_end(source: bytes, offset: int) -> int:
    newline_offset = source.find(b"\n", offset)
    return len(source) if newline_offset < 0 else newline_offset


def _find_string_end(source: bytes, offset: int) -> int:
    """Returns the offset after the string literal whose first quote is at `offset`."""
    quote = source[offset : offset + 1]
    delimiter = quote * 3 if source.startswith(quote * 3, offset) else quote
    offset += len(delimiter)
    while offset < len(source):
        if source.startswith(delimiter, offset):
            return offset + len(delimiter)
        if source[offset] == NEWLINE and delimiter == quote:
            return offset
        offset += 2 if source[offset] == BACKSLASH else 1
    return len(source)
