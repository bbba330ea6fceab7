use sqlx::PgPool;

use super::create_group_with_expenses;
use crate::support::{TestApp, files::extract_pdf_pages};

async fn export_pdf_pages(pool: PgPool, notes: &[&str], query: &str) -> Vec<Vec<String>> {
    let space = create_group_with_expenses(&TestApp::new(pool), notes).await;
    let path = space.path(&format!("/reports/pdf?{query}"));
    extract_pdf_pages(&space.manager.download_file(&path).await)
}

#[sqlx::test]
async fn the_pdf_starts_with_the_month_profit_and_cash(pool: PgPool) {
    let pages = export_pdf_pages(pool, &["Rice"], "month=2027-03").await;

    assert_eq!(
        pages[0][..8],
        [
            "Monthly statement · March 2027",
            "Food Stall",
            "Profit",
            "−₱200.00",
            "Opening cash",
            "₱100,000.00",
            "Closing cash",
            "₱99,800.00"
        ]
    );
}

#[sqlx::test]
async fn the_pdf_has_filipino_labels_on_request(pool: PgPool) {
    let pages = export_pdf_pages(pool, &[], "language=fil").await;

    assert_eq!(pages[0][0], "Buwanang ulat · Marso 2027");
}

#[sqlx::test]
async fn accents_and_the_peso_sign_are_extractable(pool: PgPool) {
    let pages = export_pdf_pages(pool, &["Peña ₱1,000.00"], "").await;

    assert!(pages.concat().contains(&"Peña ₱1,000.00".to_owned()));
}

#[sqlx::test]
async fn an_emoji_is_printed_as_a_question_mark(pool: PgPool) {
    let pages = export_pdf_pages(pool, &["Lechon 🐷"], "").await;

    assert!(pages.concat().contains(&"Lechon ?".to_owned()));
}

#[sqlx::test]
async fn a_note_of_200_characters_wraps_without_loss(pool: PgPool) {
    let note = "W".repeat(200);
    let pages = export_pdf_pages(pool, &[&note], "").await;

    let lines: Vec<String> = pages
        .concat()
        .into_iter()
        .filter(|run| run.starts_with("WW"))
        .collect();
    assert_eq!((lines.len(), lines.concat()), (5, note));
}

#[sqlx::test]
async fn every_entry_is_listed_across_pages(pool: PgPool) {
    let pages = export_pdf_pages(pool, &["Rice"; 60], "").await;

    assert_eq!(
        pages.concat().iter().filter(|run| *run == "Rice").count(),
        60
    );
}

#[sqlx::test]
async fn each_further_page_repeats_the_entries_header(pool: PgPool) {
    let pages = export_pdf_pages(pool, &["Rice"; 40], "").await;

    let first_runs: Vec<&str> = pages[1..].iter().map(|page| page[0].as_str()).collect();
    assert_eq!(first_runs, ["Entries", "Entries"]);
}
