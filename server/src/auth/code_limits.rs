//! When an address may get a new code, and when it may try one.

use chrono::{DateTime, TimeDelta, Utc};

use crate::error::{ApiError, ApiResult};

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
pub const RESEND_INTERVAL: TimeDelta = TimeDelta::seconds(30);
pub const ATTEMPT_WINDOW: TimeDelta = TimeDelta::days(1);
const MAX_ATTEMPTS_PER_CODE: i32 = 5;
const MAX_ATTEMPTS_PER_WINDOW: i32 = 25;

/// A row of `sign_in_codes`.
pub struct CodeState {
    pub code_hash: Option<String>,
    pub issued_at: DateTime<Utc>,
    pub attempt_count: i32,
    pub window_started_at: DateTime<Utc>,
    pub window_attempt_count: i32,
}

/// An attempt that is already counted, and whose code is yet to be compared.
pub struct Attempt {
    pub code_hash: String,
    pub remaining_attempt_count: i32,
}

impl CodeState {
    pub fn replace_code(&mut self, code_hash: &str, now: DateTime<Utc>) -> ApiResult<()> {
        self.check_window(now)?;
        let is_usable = self.code_hash.is_some() && self.attempt_count < MAX_ATTEMPTS_PER_CODE;
        let resend_at = self.issued_at + RESEND_INTERVAL;
        if is_usable && now < resend_at {
            let retry_after_seconds = count_seconds_until(resend_at, now);
            return Err(ApiError::CodeAlreadySent {
                retry_after_seconds,
            });
        }
        self.code_hash = Some(code_hash.to_owned());
        self.issued_at = now;
        self.attempt_count = 0;
        Ok(())
    }

    pub fn count_attempt(&mut self, now: DateTime<Utc>) -> ApiResult<Attempt> {
        self.check_window(now)?;
        if self.attempt_count >= MAX_ATTEMPTS_PER_CODE {
            return Err(ApiError::TooManyAttempts);
        }
        let code_hash = self
            .code_hash
            .clone()
            .filter(|_| now < self.issued_at + CODE_LIFETIME)
            .ok_or(ApiError::CodeExpired)?;
        self.attempt_count += 1;
        self.window_attempt_count += 1;
        Ok(Attempt {
            code_hash,
            remaining_attempt_count: MAX_ATTEMPTS_PER_CODE - self.attempt_count,
        })
    }

    /// Starts a new window when the last one has ended or has no wrong code.
    fn check_window(&mut self, now: DateTime<Utc>) -> ApiResult<()> {
        let window_end = self.window_started_at + ATTEMPT_WINDOW;
        if now >= window_end || self.window_attempt_count == 0 {
            self.window_started_at = now;
            self.window_attempt_count = 0;
        }
        if self.window_attempt_count >= MAX_ATTEMPTS_PER_WINDOW {
            let retry_after_seconds = count_seconds_until(window_end, now);
            return Err(ApiError::SignInLocked {
                retry_after_seconds,
            });
        }
        Ok(())
    }
}

/// Rounds up, so that a retry after that many seconds is not early.
fn count_seconds_until(time: DateTime<Utc>, now: DateTime<Utc>) -> i64 {
    (time - now + TimeDelta::milliseconds(999)).num_seconds()
}
