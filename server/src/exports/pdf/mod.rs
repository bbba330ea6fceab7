//! A statement as a paginated A4 PDF.

mod canvas;
mod entries;
mod summary;
mod theme;
mod typeface;

use std::io::Write;

use self::canvas::Canvas;
use super::{entry_rows::EntryRow, statement::Statement};

pub fn write_pdf(
    statement: &Statement,
    entries: impl Iterator<Item = sqlx::Result<EntryRow>>,
    output: &mut impl Write,
) -> anyhow::Result<()> {
    let title = format!("{} · {}", statement.space_name, statement.month_title);
    let mut canvas = Canvas::new(&title);
    summary::draw_summary(&mut canvas, statement);
    entries::draw_entries(&mut canvas, statement, entries)?;
    let footer = format!("{title} · {}", statement.footer);
    Ok(output.write_all(&canvas.finish(&footer, theme::CAPTION))?)
}
