//! A statement as an .xlsx file with a summary sheet and an entries sheet.

use std::io::Write;

use rust_xlsxwriter::{Color, Format, FormatAlign, FormatBorder, Workbook, Worksheet, XlsxError};

use super::{
    entry_rows::EntryRow,
    labels::{self, Label},
    statement::{Section, Statement},
};
use crate::money::Centavos;

const BRAND: Color = Color::RGB(0x12105C);
const PESO_FORMAT: &str = "\"₱\"#,##0.00_);-\"₱\"#,##0.00_)";
/// Titles, and widths in characters.
const ENTRY_COLUMNS: [(Label, u8); 10] = [
    (labels::DATE, 13),
    (labels::TYPE, 15),
    (labels::NOTE, 40),
    (labels::AMOUNT, 18),
    (labels::IN_PROFIT, 20),
    (labels::NAME, 26),
    (labels::CATEGORY, 18),
    (labels::ACCOUNT, 28),
    (labels::ADDED_BY, 18),
    (labels::STATUS, 16),
];

pub fn write_workbook(
    statement: &Statement,
    entries: impl Iterator<Item = sqlx::Result<EntryRow>>,
    output: impl Write + Send,
) -> anyhow::Result<()> {
    let mut workbook = Workbook::new();
    write_summary(workbook.add_worksheet(), statement)?;
    write_entries(
        workbook.add_worksheet_with_constant_memory()?,
        statement,
        entries,
    )?;
    Ok(workbook.save_to_writer(output)?)
}

fn write_summary(sheet: &mut Worksheet, statement: &Statement) -> Result<(), XlsxError> {
    sheet.set_name(labels::SUMMARY.translate(statement.language))?;
    sheet
        .set_column_width(0, 42)?
        .set_column_range_width(1, 2, 20)?;
    sheet
        .set_screen_gridlines(false)
        .set_print_fit_to_pages(1, 0)
        .set_freeze_panes(2, 0)?;
    let title_format = Format::new()
        .set_bold()
        .set_font_size(16)
        .set_font_color(BRAND);
    sheet.write_string_with_format(0, 0, &statement.space_name, &title_format)?;
    sheet.write_string(1, 0, &statement.month_title)?;
    let mut row_index = 3;
    for section in &statement.sections {
        write_section(sheet, row_index, section)?;
        row_index +=
            u32::try_from(section.rows.len()).map_err(|_| XlsxError::RowColumnLimitError)? + 2;
    }
    sheet.write_string(row_index, 0, &statement.footer)?;
    Ok(())
}

fn write_section(
    sheet: &mut Worksheet,
    header_index: u32,
    section: &Section,
) -> Result<(), XlsxError> {
    let header_format = build_header_format();
    sheet.write_string_with_format(header_index, 0, &section.title, &header_format)?;
    sheet.write_blank(header_index, 1, &header_format)?;
    let column_format = header_format.set_align(FormatAlign::Right);
    sheet.write_row_with_format(
        header_index,
        1,
        section.column_titles.iter().copied(),
        &column_format,
    )?;
    for (row_index, row) in (header_index + 1..).zip(&section.rows) {
        let format = if row.is_total {
            Format::new().set_bold().set_border_top(FormatBorder::Thin)
        } else {
            Format::new()
        };
        sheet.write_string_with_format(row_index, 0, &row.label, &format)?;
        let pesos = row
            .amounts
            .iter()
            .copied()
            .map(convert_centavos_to_cell_number);
        sheet.write_row_with_format(row_index, 1, pesos, &format.set_num_format(PESO_FORMAT))?;
    }
    Ok(())
}

fn write_entries(
    sheet: &mut Worksheet,
    statement: &Statement,
    entries: impl Iterator<Item = sqlx::Result<EntryRow>>,
) -> anyhow::Result<()> {
    let language = statement.language;
    sheet
        .set_name(labels::ENTRIES.translate(language))?
        .set_freeze_panes(1, 0)?;
    sheet
        .set_landscape()
        .set_print_fit_to_pages(1, 0)
        .set_repeat_rows(0, 0)?;
    let header_format = build_header_format();
    for (column_index, (title, width)) in (0..).zip(ENTRY_COLUMNS) {
        sheet.set_column_width(column_index, width)?;
        sheet.write_string_with_format(
            0,
            column_index,
            title.translate(language),
            &header_format,
        )?;
    }
    let date_format = Format::new()
        .set_num_format("yyyy-mm-dd")
        .set_align(FormatAlign::Left);
    let peso_format = Format::new().set_num_format(PESO_FORMAT);
    let mut row_index = 0;
    for entry in entries {
        let entry = entry?;
        row_index += 1;
        sheet.write_datetime_with_format(row_index, 0, entry.date, &date_format)?;
        sheet.write_string(
            row_index,
            1,
            labels::get_type_label(entry.entry_type).translate(language),
        )?;
        sheet.write_string(row_index, 2, &entry.note)?;
        let amounts = [Some(entry.get_signed_amount()), entry.get_profit_effect()];
        let pesos = amounts
            .into_iter()
            .flatten()
            .map(convert_centavos_to_cell_number);
        sheet.write_row_with_format(row_index, 3, pesos, &peso_format)?;
        let details = [
            entry.name.as_deref(),
            entry.category.as_deref(),
            entry.accounts.as_deref(),
            Some(&entry.author),
            entry
                .get_status_label()
                .map(|label| label.translate(language)),
        ];
        sheet.write_row(row_index, 5, details.map(Option::unwrap_or_default))?;
    }
    sheet.autofilter(0, 0, row_index, ENTRY_COLUMNS.len() as u16 - 1)?;
    Ok(())
}

fn build_header_format() -> Format {
    Format::new()
        .set_bold()
        .set_font_color(Color::White)
        .set_background_color(BRAND)
}

/// A number cell is a double. Its 15 significant digits hold every total below ₱10 trillion exactly.
fn convert_centavos_to_cell_number(amount: Centavos) -> f64 {
    amount.0 as f64 / 100.0
}
