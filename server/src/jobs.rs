//! Periodic work. Every instance runs every job, so a job is idempotent or claims its rows.

use tokio_cron_scheduler::{Job, JobScheduler};

use crate::{error::ApiResult, state::AppState};

const EVERY_MINUTE: &str = "0 * * * * *";

pub async fn run_jobs(state: &AppState) {
    state.rate_limits.remove_idle_clients();
    log_failure(
        "delete_expired_codes",
        crate::auth::code_store::delete_expired_codes(state).await,
    );
    log_failure(
        "delete_expired_sessions",
        crate::auth::session::delete_expired_sessions(state).await,
    );
    log_failure(
        "delete_expired_invites",
        crate::invites::store::delete_expired_invites(state).await,
    );
    log_failure(
        "create_due_occurrences",
        crate::repeating_bills::create_due_occurrences(state).await,
    );
    log_failure(
        "refresh_expired_reminders",
        crate::reminders::refresh_expired_reminders(state).await,
    );
    log_failure(
        "delete_old_notifications",
        crate::notifications::delete_old_notifications(state).await,
    );
}

/// A failure does not stop the other jobs, and the next run retries it.
fn log_failure(job: &str, result: ApiResult<()>) {
    if let Err(error) = result {
        tracing::error!(job, error = error.describe_cause(), "job failed");
    }
}

pub async fn start_scheduler(state: AppState) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    let job = Job::new_async(EVERY_MINUTE, move |_, _| {
        let state = state.clone();
        Box::pin(async move { run_jobs(&state).await })
    })?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}
