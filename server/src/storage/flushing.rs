//! Flushes a large file while it is written, without stalling a database on the same disk.

use std::fs::File;
use std::io::{self, Write};
use std::sync::mpsc::{self, RecvTimeoutError};
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::thread;
use std::time::{Duration, Instant};

const FLUSH_INTERVAL: Duration = Duration::from_millis(10);
const COMMIT_ACTIVITY_WINDOW: Duration = Duration::from_secs(1);
/// A commit waits for the disk to store this much of each file that is being written.
const MAX_UNFLUSHED_BYTES: usize = 1024 * 1024;

/// Whether any server instance has just committed a change.
#[derive(Clone, Default)]
pub struct CommitActivity {
    last_commit_time: Arc<Mutex<Option<Instant>>>,
}

impl CommitActivity {
    pub fn record_commit(&self) {
        *self.lock_last_commit_time() = Some(Instant::now());
    }

    pub fn is_recent(&self) -> bool {
        let last_commit_time = *self.lock_last_commit_time();
        last_commit_time.is_some_and(|time| time.elapsed() < COMMIT_ACTIVITY_WINDOW)
    }

    fn lock_last_commit_time(&self) -> MutexGuard<'_, Option<Instant>> {
        (self.last_commit_time.lock()).unwrap_or_else(PoisonError::into_inner)
    }
}

/// Waits for the disk every `MAX_UNFLUSHED_BYTES` while the database is committing. That is slower
/// than flushing in the background, so an otherwise idle server does not wait.
struct ThrottledWriter<'a> {
    file: &'a File,
    commit_activity: &'a CommitActivity,
    unflushed_bytes: usize,
}

impl Write for ThrottledWriter<'_> {
    fn write(&mut self, buffer: &[u8]) -> io::Result<usize> {
        if self.unflushed_bytes >= MAX_UNFLUSHED_BYTES && self.commit_activity.is_recent() {
            self.file.sync_data()?;
            self.unflushed_bytes = 0;
        }
        let chunk = &buffer[..buffer.len().min(MAX_UNFLUSHED_BYTES)];
        let byte_count = self.file.write(chunk)?;
        self.unflushed_bytes += byte_count;
        Ok(byte_count)
    }

    fn flush(&mut self) -> io::Result<()> {
        self.file.flush()
    }
}

/// Runs `write_content` while another thread flushes what it has written to `file`, so that the
/// disk works in parallel with the writer.
pub(super) fn write_while_flushing<T>(
    file: &File,
    commit_activity: &CommitActivity,
    write_content: impl FnOnce(&mut (dyn Write + Send)) -> T,
) -> io::Result<T> {
    thread::scope(|scope| {
        let (stop_sender, stop_receiver) = mpsc::channel::<()>();
        let flushing = scope.spawn(move || {
            while stop_receiver.recv_timeout(FLUSH_INTERVAL) == Err(RecvTimeoutError::Timeout) {
                file.sync_data()?;
            }
            Ok(())
        });
        let output = write_content(&mut ThrottledWriter {
            file,
            commit_activity,
            unflushed_bytes: 0,
        });
        drop(stop_sender);
        // The kernel reports a failed flush only once, so a later flush would not see this error.
        let result: io::Result<()> = flushing.join().expect("flushing does not panic");
        result.map(|()| output)
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Writes 2.5 times `MAX_UNFLUSHED_BYTES`, and returns how much the writer did not wait for.
    fn count_unflushed_bytes(commit_activity: &CommitActivity) -> usize {
        let mut writer = ThrottledWriter {
            file: &tempfile::tempfile().unwrap(),
            commit_activity,
            unflushed_bytes: 0,
        };
        writer.write_all(&vec![0; 2_621_440]).unwrap();
        writer.unflushed_bytes
    }

    fn create_commit_activity(last_commit_time: Instant) -> CommitActivity {
        CommitActivity {
            last_commit_time: Arc::new(Mutex::new(Some(last_commit_time))),
        }
    }

    #[test]
    fn waits_for_disk_while_database_commits() {
        // A future time stays recent however slow the disk is.
        let commit_activity = create_commit_activity(Instant::now() + Duration::from_hours(1));

        assert_eq!(count_unflushed_bytes(&commit_activity), 524_288);
    }

    #[test]
    fn does_not_wait_for_disk_once_commits_have_stopped() {
        let commit_activity = create_commit_activity(Instant::now() - COMMIT_ACTIVITY_WINDOW);

        assert_eq!(count_unflushed_bytes(&commit_activity), 2_621_440);
    }

    #[test]
    fn does_not_wait_for_disk_before_first_commit() {
        assert_eq!(count_unflushed_bytes(&CommitActivity::default()), 2_621_440);
    }
}
