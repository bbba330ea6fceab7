use std::{env, io, net::SocketAddr, sync::Arc, time::Duration};

use anyhow::{Context, bail};
use axum::serve::ListenerExt;
use kaha_server::{
    clock::SystemClock, config::Config, jobs, live, mail::SmtpMailer, router, state::AppState,
};
use sqlx::{Connection, PgPool, postgres::PgPoolOptions};
use tokio::net::TcpListener;
use tracing_subscriber::EnvFilter;

const DATABASE_ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
/// SQLx pings a connection when it is released, so only one that has been idle needs another ping.
const DATABASE_PING_IDLE_TIME: Duration = Duration::from_secs(1);
const DEFAULT_LOG_FILTER: &str = "warn,kaha_server=info";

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
    start_logging();
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    set_mmap_threshold();
    let mailer = SmtpMailer::new(&config)?;
    let pool = open_database(&config).await?;
    let listener = TcpListener::bind(config.bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    let shutdown_signal = listen_for_shutdown()?;
    tracing::info!(address = %listener.local_addr()?, "listening");

    let state = AppState::new(config, pool, Arc::new(SystemClock), Arc::new(mailer))?;
    live::start_listener(state.clone()).await?;
    let mut scheduler = jobs::start_scheduler(state.clone()).await?;
    let service = router::build_router(state).into_make_service_with_connect_info::<SocketAddr>();
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(listener, service)
        .with_graceful_shutdown(async {
            shutdown_signal.await;
            tracing::info!("stopping");
        })
        .await?;

    scheduler.shutdown().await?;
    tracing::info!("stopped");
    Ok(())
}

fn start_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(filter)
        .init();
}

/// Makes glibc return each large block to the system when it is freed. By default every thread
/// that has hashed a code or decoded a photo keeps that memory, which adds up to hundreds of MB.
#[cfg(all(target_os = "linux", target_env = "gnu"))]
fn set_mmap_threshold() {
    use std::ffi::c_int;

    const M_MMAP_THRESHOLD: c_int = -3;
    const THRESHOLD_BYTES: c_int = 256 * 1024;
    unsafe extern "C" {
        safe fn mallopt(parameter: c_int, value: c_int) -> c_int;
    }
    mallopt(M_MMAP_THRESHOLD, THRESHOLD_BYTES);
}

async fn open_database(config: &Config) -> anyhow::Result<PgPool> {
    let pool = PgPoolOptions::new()
        // The extra connection is the one that listens for live events.
        .max_connections(config.database_pool_size.get().saturating_add(1))
        .acquire_timeout(DATABASE_ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > DATABASE_PING_IDLE_TIME {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect(&config.database_url)
        .await
        .context("cannot connect to DATABASE_URL")?;
    sqlx::migrate!().run(&pool).await?;
    Ok(pool)
}

/// The returned future resolves on SIGINT or SIGTERM.
#[cfg(unix)]
fn listen_for_shutdown() -> io::Result<impl Future<Output = ()>> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}

#[cfg(windows)]
fn listen_for_shutdown() -> io::Result<impl Future<Output = ()>> {
    let mut interrupt = tokio::signal::windows::ctrl_c()?;
    Ok(async move {
        interrupt.recv().await;
    })
}
