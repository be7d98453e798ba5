"""The wire format of docs/protocol.md."""

MAX_PROGRAM_SIZE = 20_480
MAX_TEXT_SIZE = 120

PROGRAM_PREFIX = b"PROGRAM "
OFFSET_SIZE = 2

# The range of each decimal argument, by command name.
ARGUMENT_RANGES: dict[bytes, tuple[tuple[int, int], ...]] = {
    b"RUN": ((1, 255), (0, 65_535)),
    b"STOP": (),
    b"DRIVE": ((-100, 100), (-100, 100)),
    b"IDENTIFY": (),
}


class Command:
    def __init__(self, name: str, arguments: list[int], payload: bytes = b"") -> None:
        self.name = name
        self.arguments = arguments
        self.payload = payload


def parse_command(data: bytes) -> Command | None:
    """Returns None when `data` is malformed or names an unknown command."""
    if data.startswith(PROGRAM_PREFIX):
        body = data[len(PROGRAM_PREFIX) :]
        if len(body) < OFFSET_SIZE:
            return None
        return Command("PROGRAM", [int.from_bytes(body[:OFFSET_SIZE], "big")], body[OFFSET_SIZE:])

    name, *words = data.split(b" ")
    ranges = ARGUMENT_RANGES.get(name)
    if ranges is None or len(words) != len(ranges):
        return None
    arguments = []
    for word, (minimum, maximum) in zip(words, ranges):
        digits = word[1:] if word.startswith(b"-") else word
        if not digits.isdigit() or not minimum <= int(word) <= maximum:
            return None
        arguments.append(int(word))
    return Command(name.decode(), arguments)


def format_text(text: str) -> str:
    """Makes `text` one line of at most MAX_TEXT_SIZE bytes, cut at a character boundary."""
    line = text[:MAX_TEXT_SIZE].replace("\r", " ").replace("\n", " ")
    while len(line.encode()) > MAX_TEXT_SIZE:
        line = line[:-1]
    return line


def format_error(line_number: int, text: str) -> str:
    return f"ERR {line_number} {format_text(text)}"


def is_status(report: str) -> bool:
    """Whether a repeated RUN repeats `report`, while it is the latest such report."""
    return report.split(" ", 1)[0] in ("STEP", "REMOTE", "DONE", "ERR", "STOP")
