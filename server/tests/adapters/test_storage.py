import errno
import os

import pytest

from diligo.adapters.storage import DirectoryStorage, StorageError


def raise_disk_full(_descriptor):
    raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


def test_write_that_does_not_reach_the_disk_fails_and_leaves_no_file(tmp_path, monkeypatch):
    monkeypatch.setattr(os, "fsync", raise_disk_full)

    with pytest.raises(StorageError, match="No space left"):
        DirectoryStorage(tmp_path).write_file("a.pdf", b"content")

    assert list(tmp_path.iterdir()) == []
