use axum::body::Bytes;
use kaha_server::membership::Role;
use sqlx::PgPool;

use super::create_group_with_expenses;
use crate::support::{
    TestApp,
    files::{read_archived_file, read_csv_column},
};

async fn export_archive(pool: PgPool, notes: &[&str]) -> Bytes {
    let space = create_group_with_expenses(&TestApp::new(pool), notes).await;
    space.manager.download_file(&space.path("/export")).await
}

#[sqlx::test]
async fn a_note_that_looks_like_a_formula_is_escaped(pool: PgPool) {
    let archive = export_archive(pool, &["=1+1", "@Ana", "Niño ₱50, \"suki\""]).await;

    assert_eq!(
        read_csv_column(&archive, "entries.csv", "note"),
        ["'=1+1", "'@Ana", "Niño ₱50, \"suki\""]
    );
}

#[sqlx::test]
async fn a_negative_amount_stays_numeric(pool: PgPool) {
    let archive = export_archive(pool, &["Rice"]).await;

    assert_eq!(
        read_csv_column(&archive, "entry_lines.csv", "amount"),
        ["-200.00"]
    );
}

#[sqlx::test]
async fn an_empty_table_has_a_byte_order_mark_and_its_header(pool: PgPool) {
    let archive = export_archive(pool, &[]).await;

    assert_eq!(
        read_archived_file(&archive, "spending_limits.csv"),
        "\u{feff}category,monthly_limit\r\n"
    );
}

#[sqlx::test]
async fn times_are_in_the_spaces_time_zone(pool: PgPool) {
    let archive = export_archive(pool, &["Rice"]).await;

    assert_eq!(
        read_csv_column(&archive, "entries.csv", "added_at"),
        ["2027-03-15 10:00:00"]
    );
}

#[sqlx::test]
async fn more_entries_than_one_page_are_all_exported(pool: PgPool) {
    let archive = export_archive(pool, &["Rice"; 120]).await;

    assert_eq!(read_csv_column(&archive, "entries.csv", "note").len(), 120);
}

#[sqlx::test]
async fn records_of_another_space_are_left_out(pool: PgPool) {
    let app = TestApp::new(pool);
    let space = create_group_with_expenses(&app, &["Rice"]).await;

    let path = format!("/spaces/{}/export", space.manager.personal_space_id);
    let archive = space.manager.download_file(&path).await;

    for name in ["accounts.csv", "entries.csv", "entry_lines.csv"] {
        assert_eq!(
            read_archived_file(&archive, name).lines().count(),
            1,
            "{name}"
        );
    }
}

#[sqlx::test]
async fn only_a_manager_exports_email_addresses(pool: PgPool) {
    let app = TestApp::new(pool);
    let space = app.create_group().await;
    let viewer = app.create_member(&space, "Liza", Role::View).await;

    let manager_archive = space.manager.download_file(&space.path("/export")).await;
    let viewer_archive = viewer.download_file(&space.path("/export")).await;

    assert_eq!(
        read_csv_column(&manager_archive, "people.csv", "email"),
        ["liza@example.com", "maria@example.com"]
    );
    assert_eq!(
        read_csv_column(&viewer_archive, "people.csv", "email"),
        ["", ""]
    );
}
