//! Generates a file on a blocking thread and streams it to the client.

use std::{
    io::{self, BufWriter, Write},
    sync::Arc,
    time::Duration,
};

use axum::{
    body::{Body, Bytes},
    http::header::{CONTENT_DISPOSITION, CONTENT_TYPE},
    response::{IntoResponse, Response},
};
use futures_util::{StreamExt, stream};
use sqlx::{PgConnection, PgTransaction};
use tokio::{
    runtime::Handle,
    sync::{OwnedSemaphorePermit, Semaphore, mpsc},
};
use tokio_stream::wrappers::ReceiverStream;

use crate::{
    error::{ApiError, ApiResult},
    ledger::begin_snapshot,
    state::AppState,
};

/// Each export holds a database connection and a core; the rest stay free for other requests.
const MAX_CONCURRENT_EXPORTS: usize = 2;
const SLOT_TIMEOUT: Duration = Duration::from_secs(8);
/// A client that reads nothing for this long loses its download and frees the slot.
const STALL_TIMEOUT: Duration = Duration::from_secs(30);
const CHUNK_SIZE_BYTES: usize = 64 * 1024;
/// Up to 16 MiB wait in memory, so a slow connection rarely holds a slot.
const BUFFERED_CHUNK_COUNT: usize = 256;

#[derive(Clone)]
pub struct ExportSlots(Arc<Semaphore>);

impl Default for ExportSlots {
    fn default() -> Self {
        Self(Arc::new(Semaphore::new(MAX_CONCURRENT_EXPORTS)))
    }
}

pub type Output = BufWriter<ChannelWriter>;

pub struct Download {
    pub snapshot: PgTransaction<'static>,
    slot: OwnedSemaphorePermit,
}

impl Download {
    pub async fn start(state: &AppState) -> ApiResult<Self> {
        let acquisition = state.export_slots.0.clone().acquire_owned();
        let Ok(Ok(slot)) = tokio::time::timeout(SLOT_TIMEOUT, acquisition).await else {
            return Err(ApiError::ServiceUnavailable);
        };
        Ok(Self {
            snapshot: begin_snapshot(&state.pool).await?,
            slot,
        })
    }

    /// A failure of `write_file` aborts the response, so that a partial file never looks whole.
    pub fn stream(
        self,
        file_name: &str,
        content_type: &str,
        write_file: impl FnOnce(&mut PgConnection, &mut Output) -> anyhow::Result<()> + Send + 'static,
    ) -> Response {
        let (sender, receiver) = mpsc::channel(BUFFERED_CHUNK_COUNT);
        let task = tokio::task::spawn_blocking(move || -> anyhow::Result<()> {
            let Self {
                mut snapshot,
                slot: _slot,
            } = self;
            let mut output = BufWriter::with_capacity(CHUNK_SIZE_BYTES, ChannelWriter(sender));
            write_file(&mut snapshot, &mut output)
                .inspect_err(|error| tracing::warn!(%error, "export failed"))?;
            Ok(output.flush()?)
        });
        let outcome = stream::once(async move { task.await?.map(|()| Bytes::new()) });
        let body = Body::from_stream(ReceiverStream::new(receiver).map(Ok).chain(outcome));
        let headers = [
            (CONTENT_TYPE, content_type.to_owned()),
            (
                CONTENT_DISPOSITION,
                format!("attachment; filename=\"{file_name}\""),
            ),
        ];
        (headers, body).into_response()
    }
}

pub struct ChannelWriter(mpsc::Sender<Bytes>);

impl Write for ChannelWriter {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        let chunk = Bytes::copy_from_slice(bytes);
        block_on(self.0.send_timeout(chunk, STALL_TIMEOUT))
            .map_err(|error| io::Error::new(io::ErrorKind::BrokenPipe, error.to_string()))?;
        Ok(bytes.len())
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}

/// Iterates over database rows from the blocking thread.
pub fn iterate_blocking<S: futures_util::Stream + Unpin>(
    mut rows: S,
) -> impl Iterator<Item = S::Item> {
    std::iter::from_fn(move || block_on(rows.next()))
}

pub fn block_on<F: Future>(future: F) -> F::Output {
    Handle::current().block_on(future)
}
