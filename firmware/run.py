"""The state that the main thread shares with the BLE and timer callbacks."""


class ProgramStopped(BaseException):
    """Unwinds a stopped program. It is not an `Exception`, so `except Exception` passes it on."""


class Run:
    """One execution of one program.

    Callbacks preempt the main thread at any branch, so each attribute has one writer.
    """

    def __init__(self, source: bytes) -> None:
        self.source = source
        # The main thread appends and the callbacks pop. Both operations are atomic.
        self.reports: list[str] = []
        # Written by the main thread.
        self.has_exited = False
        # Written by the callbacks.
        self.stop_ticks_us: int | None = None
        self.remote_powers = (0, 0)

    def is_stopped(self) -> bool:
        return self.stop_ticks_us is not None

    def raise_if_stopped(self) -> None:
        if self.stop_ticks_us is not None:
            raise ProgramStopped
