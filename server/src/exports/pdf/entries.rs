//! The table of the month's entries, with its header repeated on each page.

use super::{
    canvas::{Canvas, MARGIN, PAGE_WIDTH, TextStyle},
    summary::draw_header,
    theme::{self, CELL_PADDING, HEADER_HEIGHT},
};
use crate::{
    exports::{
        entry_rows::EntryRow,
        format::{format_day, format_pesos},
        labels,
        statement::Statement,
    },
    users::Language,
};

/// printpdf holds the whole document in memory. This many entries fill about 200 pages.
const MAX_ENTRY_COUNT: usize = 5_000;
const TEXT_LEFT: f32 = MARGIN + 54.0;
const TEXT_WIDTH: f32 = 350.0;
const LINE_HEIGHT: f32 = 11.0;
const ROW_PADDING: f32 = 7.0;

pub fn draw_entries(
    canvas: &mut Canvas,
    statement: &Statement,
    mut entries: impl Iterator<Item = sqlx::Result<EntryRow>>,
) -> sqlx::Result<()> {
    let language = statement.language;
    if !canvas.has_room(HEADER_HEIGHT + 10.0 * LINE_HEIGHT) {
        canvas.start_page();
    }
    draw_entries_header(canvas, language);
    let mut entry_count = 0;
    for entry in entries.by_ref().take(MAX_ENTRY_COUNT) {
        draw_entry(canvas, &entry?, language);
        entry_count += 1;
    }
    if entry_count == 0 {
        draw_notice(canvas, labels::NO_ENTRIES.translate(language));
    } else if entries.next().transpose()?.is_some() {
        draw_notice(canvas, labels::MORE_ENTRIES.translate(language));
    }
    Ok(())
}

fn draw_entries_header(canvas: &mut Canvas, language: Language) {
    draw_header(
        canvas,
        labels::ENTRIES.translate(language),
        &[labels::AMOUNT.translate(language)],
    );
}

fn draw_entry(canvas: &mut Canvas, entry: &EntryRow, language: Language) {
    let details = describe_entry(entry, language);
    let mut lines: Vec<(String, TextStyle)> = Vec::new();
    for (text, style) in [(&entry.note, theme::BODY), (&details, theme::CAPTION)] {
        let wrapped = style.typeface().wrap_text(text, style.size, TEXT_WIDTH);
        lines.extend(wrapped.into_iter().map(|line| (line, style)));
    }
    if !canvas.has_room(lines.len() as f32 * LINE_HEIGHT + ROW_PADDING) {
        canvas.start_page();
        draw_entries_header(canvas, language);
    }

    let baseline = canvas.cursor_y + LINE_HEIGHT + 1.0;
    canvas.draw_text(
        &format_day(entry.date, language),
        MARGIN + CELL_PADDING,
        baseline,
        theme::CAPTION,
    );
    for (line, style) in &lines {
        canvas.cursor_y += LINE_HEIGHT;
        canvas.draw_text(line, TEXT_LEFT, canvas.cursor_y + 1.0, *style);
    }
    let pesos = format_pesos(entry.get_signed_amount());
    let (amount, style) = if entry.is_money_in() {
        (
            format!("+{pesos}"),
            TextStyle {
                color: theme::POSITIVE,
                ..theme::BODY
            },
        )
    } else {
        (pesos, theme::BODY)
    };
    canvas.draw_text_right_aligned(&amount, PAGE_WIDTH - MARGIN - CELL_PADDING, baseline, style);
    canvas.cursor_y += ROW_PADDING;
    canvas.draw_rule(theme::BORDER);
}

fn describe_entry(entry: &EntryRow, language: Language) -> String {
    let author = format!("{} {}", labels::ADDED_BY.translate(language), entry.author);
    let details = [
        Some(labels::get_type_label(entry.entry_type).translate(language)),
        entry
            .get_status_label()
            .map(|label| label.translate(language)),
        entry.name.as_deref(),
        entry.category.as_deref(),
        entry.accounts.as_deref(),
        Some(&author),
    ];
    details
        .into_iter()
        .flatten()
        .collect::<Vec<_>>()
        .join(" · ")
}

/// One line always fits between the table and the footer.
fn draw_notice(canvas: &mut Canvas, text: &str) {
    canvas.draw_text(
        text,
        MARGIN + CELL_PADDING,
        canvas.cursor_y + 14.0,
        theme::BODY_BOLD,
    );
}
