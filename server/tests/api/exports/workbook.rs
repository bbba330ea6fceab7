use sqlx::PgPool;

use super::create_group_with_expenses;
use crate::support::{TestApp, files::read_archived_file};

async fn export_entries_sheet(pool: PgPool, notes: &[&str]) -> String {
    let space = create_group_with_expenses(&TestApp::new(pool), notes).await;
    let workbook = space
        .manager
        .download_file(&space.path("/reports/xlsx"))
        .await;
    read_archived_file(&workbook, "xl/worksheets/sheet2.xml")
}

#[sqlx::test]
async fn notes_stay_text(pool: PgPool) {
    let sheet = export_entries_sheet(pool, &["=1+1", "Niño ₱50"]).await;

    assert!(sheet.contains("<is><t>=1+1</t></is>"), "{sheet}");
    assert!(sheet.contains("<is><t>Niño ₱50</t></is>"), "{sheet}");
}

#[sqlx::test]
async fn an_expense_is_a_negative_number(pool: PgPool) {
    let sheet = export_entries_sheet(pool, &["Rice"]).await;

    assert!(sheet.contains("<v>-200</v>"), "{sheet}");
}

#[sqlx::test]
async fn a_date_is_a_serial_date_number(pool: PgPool) {
    let sheet = export_entries_sheet(pool, &["Rice"]).await;

    assert!(sheet.contains("<v>46461</v>"), "{sheet}");
}

#[sqlx::test]
async fn the_header_row_is_frozen(pool: PgPool) {
    let sheet = export_entries_sheet(pool, &[]).await;

    assert!(
        sheet.contains(
            r#"<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>"#
        )
    );
}
