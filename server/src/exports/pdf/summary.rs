//! The title band, the headline figures and the report's sections.

use super::{
    canvas::{CONTENT_WIDTH, Canvas, MARGIN, PAGE_WIDTH, TextStyle},
    theme::{self, CELL_PADDING, HEADER_HEIGHT},
};
use crate::exports::{
    format::format_pesos,
    labels,
    statement::{FigureRow, Section, Statement},
};

const BAND_HEIGHT: f32 = 156.0;
const ROW_HEIGHT: f32 = 17.0;
const SECTION_GAP: f32 = 14.0;
const AMOUNT_COLUMN_WIDTH: f32 = 110.0;

pub fn draw_summary(canvas: &mut Canvas, statement: &Statement) {
    draw_title_band(canvas, statement);
    for section in &statement.sections {
        draw_section(canvas, section);
    }
}

fn draw_title_band(canvas: &mut Canvas, statement: &Statement) {
    canvas.fill_rectangle(0.0, 0.0, PAGE_WIDTH, BAND_HEIGHT, theme::BRAND);
    let subtitle = format!(
        "{} · {}",
        labels::STATEMENT.translate(statement.language),
        statement.month_title
    );
    canvas.draw_text(
        &subtitle,
        MARGIN,
        46.0,
        TextStyle::bold(10.0, theme::ACCENT),
    );
    let title_style =
        TextStyle::bold(22.0, theme::ON_BRAND).shrink_to_fit(&statement.space_name, CONTENT_WIDTH);
    canvas.draw_text(&statement.space_name, MARGIN, 73.0, title_style);

    let column_width = CONTENT_WIDTH / 3.0;
    let mut left = MARGIN;
    for (label, amount) in statement.headline_figures {
        let text = format_pesos(amount);
        let style = TextStyle::bold(18.0, theme::ON_BRAND)
            .shrink_to_fit(&text, column_width - CELL_PADDING);
        canvas.draw_text(label, left, 108.0, TextStyle::regular(9.0, theme::ACCENT));
        canvas.draw_text(&text, left, 130.0, style);
        left += column_width;
    }
    canvas.cursor_y = BAND_HEIGHT + 22.0;
}

fn draw_section(canvas: &mut Canvas, section: &Section) {
    // A short section moves to the next page whole; a long one starts here and continues there.
    let kept_row_count = section.rows.len().min(10) as f32;
    if !canvas.has_room(HEADER_HEIGHT + kept_row_count * ROW_HEIGHT) {
        canvas.start_page();
    }
    draw_header(canvas, &section.title, &section.column_titles);
    for row in &section.rows {
        if !canvas.has_room(ROW_HEIGHT) {
            canvas.start_page();
            draw_header(canvas, &section.title, &section.column_titles);
        }
        draw_row(canvas, row);
    }
    canvas.cursor_y += SECTION_GAP;
}

pub fn draw_header(canvas: &mut Canvas, title: &str, column_titles: &[&str]) {
    let baseline = canvas.cursor_y + 15.0;
    canvas.fill_rectangle(
        MARGIN,
        canvas.cursor_y,
        CONTENT_WIDTH,
        HEADER_HEIGHT,
        theme::BRAND_SOFT,
    );
    canvas.draw_text(title, MARGIN + CELL_PADDING, baseline, theme::HEADING);
    draw_amount_columns(canvas, column_titles, baseline, theme::CAPTION);
    canvas.cursor_y += HEADER_HEIGHT;
}

fn draw_row(canvas: &mut Canvas, row: &FigureRow) {
    let style = if row.is_total {
        theme::BODY_BOLD
    } else {
        theme::BODY
    };
    let baseline = canvas.cursor_y + 12.0;
    let label_style = style.shrink_to_fit(&row.label, CONTENT_WIDTH - 2.0 * AMOUNT_COLUMN_WIDTH);
    canvas.draw_text(&row.label, MARGIN + CELL_PADDING, baseline, label_style);
    let amounts: Vec<String> = row.amounts.iter().copied().map(format_pesos).collect();
    draw_amount_columns(canvas, &amounts, baseline, style);
    canvas.cursor_y += ROW_HEIGHT;
    canvas.draw_rule(theme::BORDER);
}

fn draw_amount_columns(
    canvas: &mut Canvas,
    cells: &[impl AsRef<str>],
    baseline: f32,
    style: TextStyle,
) {
    let mut right = PAGE_WIDTH - MARGIN - CELL_PADDING;
    for cell in cells.iter().rev() {
        canvas.draw_text_right_aligned(cell.as_ref(), right, baseline, style);
        right -= AMOUNT_COLUMN_WIDTH;
    }
}
