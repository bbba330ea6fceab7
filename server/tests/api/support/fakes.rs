use std::sync::{
    Mutex,
    atomic::{AtomicBool, Ordering},
};

use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::BoxFuture;
use kaha_server::{
    clock::Clock,
    error::{ApiError, ApiResult},
    mail::{Email, Mailer},
};

/// Moves only when a test moves it. It starts at 10:00 on 15 March 2027 in Manila.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl Default for TestClock {
    fn default() -> Self {
        Self(Mutex::new("2027-03-15T10:00:00+08:00".parse().unwrap()))
    }
}

impl TestClock {
    /// `time` is in RFC 3339 format.
    pub fn set_time(&self, time: &str) {
        *self.0.lock().unwrap() = time.parse().unwrap();
    }

    pub fn advance_time(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}

#[derive(Default)]
pub struct RecordingMailer {
    emails: Mutex<Vec<Email>>,
    is_failing: AtomicBool,
}

impl RecordingMailer {
    pub fn get_emails(&self) -> Vec<Email> {
        self.emails.lock().unwrap().clone()
    }

    pub fn get_last_email(&self) -> Email {
        self.get_emails().pop().expect("no email was sent")
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::SeqCst);
    }
}

impl Mailer for RecordingMailer {
    fn send_email(&self, email: Email) -> BoxFuture<'_, ApiResult<()>> {
        Box::pin(async move {
            if self.is_failing.load(Ordering::SeqCst) {
                return Err(ApiError::EmailNotSent);
            }
            self.emails.lock().unwrap().push(email);
            Ok(())
        })
    }
}
