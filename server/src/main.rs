use std::{env, net::SocketAddr, sync::Arc, time::Duration};

use anyhow::{Context, bail};
use kaha_server::{clock::SystemClock, config::Config, mail::SmtpMailer, router, state::AppState};
use sqlx::postgres::PgPoolOptions;
use tokio::net::TcpListener;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match env::args().nth(1).as_deref() {
        None => serve_api().await,
        Some("openapi") => {
            println!("{}", router::build_openapi().to_pretty_json()?);
            Ok(())
        }
        Some(command) => bail!("unknown command `{command}`; usage: kaha-server [openapi]"),
    }
}

async fn serve_api() -> anyhow::Result<()> {
    let config = Config::from_variables(|name| env::var(name).ok())?;
    tracing_subscriber::fmt().json().init();

    let pool = PgPoolOptions::new()
        .acquire_timeout(Duration::from_secs(3))
        .connect(&config.database_url)
        .await
        .context("cannot connect to DATABASE_URL")?;
    sqlx::migrate!().run(&pool).await?;

    let mailer = SmtpMailer::new(&config)?;
    let listener = TcpListener::bind(config.bind_address).await?;
    let state = AppState::new(config, pool, Arc::new(SystemClock), Arc::new(mailer))?;
    let service = router::build_router(state).into_make_service_with_connect_info::<SocketAddr>();
    Ok(axum::serve(listener, service).await?)
}
