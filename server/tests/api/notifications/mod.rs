mod inbox;
mod live;
mod reminders;

use kaha_server::membership::Role;
use serde_json::Value;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{Client, ResponseExt, TestApp, TestSpace, ledger::build_sale, select_fields};

/// "Food Stall" with the manager Maria, Ana (Add) and Liza (View).
struct Team {
    app: TestApp,
    space: TestSpace,
    maria: Client,
    ana: Client,
    liza: Client,
    cash_id: Uuid,
}

impl Team {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        let space = app.create_group().await;
        Self {
            maria: space.manager.clone(),
            ana: app.create_member(&space, "Ana", Role::Add).await,
            liza: app.create_member(&space, "Liza", Role::View).await,
            cash_id: space.create_account("Cash", "cash", 1_000_000).await,
            app,
            space,
        }
    }

    async fn create_sale(&self, author: &Client) -> Uuid {
        let sale = build_sale(self.cash_id, 25_000);
        self.space.with_caller(author).create_entry(&sale).await
    }
}

async fn get_alerts(user: &Client) -> Value {
    user.get("/me/alerts").await.assert_success()
}

/// Returns `fields` of each item of the first page.
async fn list_inbox(user: &Client, fields: &[&str]) -> Value {
    let page = user.get("/me/notifications").await.assert_success();
    select_fields(&page["items"], fields)
}
