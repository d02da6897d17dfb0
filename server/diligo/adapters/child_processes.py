"""Ends a process that multiprocessing started when its parent is killed."""

import multiprocessing
import os
from threading import Thread


def exit_with_parent() -> None:
    """Start a thread that ends this process after its parent. Does nothing in a main process."""
    parent = multiprocessing.parent_process()
    if parent is None:
        return

    def wait_for_parent() -> None:
        parent.join()
        os._exit(1)

    Thread(target=wait_for_parent, daemon=True).start()
