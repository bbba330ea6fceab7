//! Writes each of [`TABLES`] as a CSV file, and the receipt photos, into one zip.

use std::{borrow::Cow, io::Write};

use chrono::{DateTime, Datelike, NaiveDate, Utc};
use chrono_tz::Tz;
use sqlx::{
    AssertSqlSafe, Column, Executor, PgConnection, Row, SqlSafeStr, Statement, TypeInfo, ValueRef,
    postgres::PgRow,
};
use uuid::Uuid;
use zip::{ZipWriter, write::SimpleFileOptions};

use super::{
    download::{block_on, iterate_blocking},
    format::format_decimal,
    tables::{TABLES, Table},
};
use crate::{loans::load_debts, membership::Membership, money::Centavos};

/// Without it Excel reads a CSV file in the system's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";

pub fn write_archive(
    snapshot: &mut PgConnection,
    membership: &Membership,
    output: &mut impl Write,
) -> anyhow::Result<()> {
    let mut archive = ZipWriter::new_stream(output);
    let today = membership.today;
    let modified_at = zip::DateTime::from_date_and_time(
        today.year().try_into()?,
        today.month().try_into()?,
        today.day().try_into()?,
        0,
        0,
        0,
    )?;
    let options = SimpleFileOptions::default()
        .compression_level(Some(1))
        .last_modified_time(modified_at);
    let open_loans = block_on(load_open_loans(snapshot, membership.space_id))?;
    for table in TABLES {
        archive.start_file(table.file_name, options)?;
        archive.write_all(BYTE_ORDER_MARK.as_bytes())?;
        write_table(snapshot, membership, &open_loans, table, &mut archive)?;
    }
    let receipts = sqlx::query!(
        r#"SELECT file_name AS "file_name!", jpeg AS "jpeg!" FROM receipt_files WHERE space_id = $1"#,
        membership.space_id,
    )
    .fetch(snapshot);
    for receipt in iterate_blocking(receipts) {
        let receipt = receipt?;
        archive.start_file(receipt.file_name, options)?;
        archive.write_all(&receipt.jpeg)?;
    }
    archive.finish()?;
    Ok(())
}

/// The columns of `open_loans`. Repayments are allocated in Rust, so no table holds these amounts.
struct OpenLoanColumns {
    entry_ids: Vec<Uuid>,
    outstanding_centavos: Vec<i64>,
}

async fn load_open_loans(
    snapshot: &mut PgConnection,
    space_id: Uuid,
) -> anyhow::Result<OpenLoanColumns> {
    let (entry_ids, outstanding_centavos) = load_debts(snapshot, space_id)
        .await?
        .into_values()
        .flat_map(|debt| debt.open_loans)
        .map(|open_loan| (open_loan.loan.entry_id, open_loan.outstanding.0))
        .unzip();
    Ok(OpenLoanColumns {
        entry_ids,
        outstanding_centavos,
    })
}

fn write_table(
    snapshot: &mut PgConnection,
    membership: &Membership,
    open_loans: &OpenLoanColumns,
    table: &Table,
    output: &mut impl Write,
) -> anyhow::Result<()> {
    let sql = format!(
        "WITH caller AS NOT MATERIALIZED
             (SELECT $1::uuid AS space_id, $2::uuid AS person_id, $3::boolean AS is_manager),
         open_loans (entry_id, outstanding_centavos) AS (SELECT * FROM unnest($4::uuid[], $5::bigint[]))
         {}",
        table.query
    );
    let statement = block_on(snapshot.prepare(AssertSqlSafe(sql).into_sql_str()))?;
    let mut writer = csv::WriterBuilder::new()
        .terminator(csv::Terminator::CRLF)
        .from_writer(output);
    writer.write_record(statement.columns().iter().map(Column::name))?;
    let rows = statement
        .query()
        .bind(membership.space_id)
        .bind(membership.person_id)
        .bind(membership.is_manager())
        .bind(&open_loans.entry_ids)
        .bind(&open_loans.outstanding_centavos)
        .fetch(snapshot);
    for row in iterate_blocking(rows) {
        let row = row?;
        for column_index in 0..row.len() {
            writer
                .write_field(format_cell(&row, column_index, membership.time_zone)?.as_bytes())?;
        }
        writer.write_record(None::<&[u8]>)?;
    }
    Ok(writer.flush()?)
}

fn format_cell(row: &PgRow, index: usize, time_zone: Tz) -> sqlx::Result<Cow<'_, str>> {
    if row.try_get_raw(index)?.is_null() {
        return Ok("".into());
    }
    Ok(match row.column(index).type_info().name() {
        "INT8" => format_decimal(Centavos(row.try_get(index)?)).into(),
        "INT4" => row.try_get::<i32, _>(index)?.to_string().into(),
        "BOOL" => if row.try_get(index)? { "yes" } else { "no" }.into(),
        "UUID" => row.try_get::<Uuid, _>(index)?.to_string().into(),
        "DATE" => row.try_get::<NaiveDate, _>(index)?.to_string().into(),
        "TIMESTAMPTZ" => {
            let instant: DateTime<Utc> = row.try_get(index)?;
            instant
                .with_timezone(&time_zone)
                .format("%F %T")
                .to_string()
                .into()
        }
        _ => escape_formula(row.try_get(index)?),
    })
}

/// A spreadsheet evaluates a cell that starts with one of these characters; an apostrophe stops it.
fn escape_formula(text: &str) -> Cow<'_, str> {
    if text.starts_with(['=', '+', '-', '@', '\t', '\r']) {
        format!("'{text}").into()
    } else {
        text.into()
    }
}
