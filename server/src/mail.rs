use std::time::Duration;

use anyhow::Context;
use futures_util::future::BoxFuture;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, MultiPart},
};

use crate::{
    config::Config,
    error::{ApiError, ApiResult},
    text::EmailAddress,
};

#[derive(Clone, Debug)]
pub struct Email {
    pub to: EmailAddress,
    pub subject: String,
    pub text: String,
    pub html: String,
}

pub trait Mailer: Send + Sync {
    /// Fails with [`ApiError::EmailNotSent`].
    fn send_email(&self, email: Email) -> BoxFuture<'_, ApiResult<()>>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
    timeout: Duration,
}

impl SmtpMailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is invalid")?;
        Ok(Self {
            transport: builder.build(),
            from: config.mail_from.clone(),
            timeout: config.smtp_timeout,
        })
    }

    async fn deliver_email(&self, email: Email) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.from.clone())
            .to(Mailbox::new(None, email.to.as_str().parse()?))
            .subject(email.subject)
            .multipart(MultiPart::alternative_plain_html(email.text, email.html))?;
        // lettre's own timeout covers only the TCP connect.
        tokio::time::timeout(self.timeout, self.transport.send(message)).await??;
        Ok(())
    }
}

impl Mailer for SmtpMailer {
    fn send_email(&self, email: Email) -> BoxFuture<'_, ApiResult<()>> {
        Box::pin(async move {
            self.deliver_email(email).await.map_err(|error| {
                tracing::error!(%error, "SMTP delivery failed");
                ApiError::EmailNotSent
            })
        })
    }
}
