use tokio::sync::Semaphore;

/// An argon2 hash holds 19 MiB and a decoded image more, so this bounds the process's memory.
static PERMITS: Semaphore = Semaphore::const_new(2);

/// Runs CPU-bound work off the async threads.
pub async fn run_blocking<T: Send + 'static>(
    work: impl FnOnce() -> T + Send + 'static,
) -> anyhow::Result<T> {
    let permit = PERMITS.acquire().await?;
    // The task holds the permit, because it keeps running when its request is cancelled.
    let task = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        work()
    });
    Ok(task.await?)
}
