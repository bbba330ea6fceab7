//! The entries that a statement lists.

use chrono::NaiveDate;
use sqlx::PgConnection;

use super::{
    download::iterate_blocking,
    labels::{self, Label},
    statement::Statement,
};
use crate::{
    ledger::{EntryStatus, EntryType},
    money::Centavos,
};

pub struct EntryRow {
    pub date: NaiveDate,
    pub entry_type: EntryType,
    status: EntryStatus,
    is_mirror: bool,
    pub note: String,
    /// The counterparty, the person who was paid, or a loan's parties in the direction of the money.
    pub name: Option<String>,
    pub category: Option<String>,
    /// `Cash + GCash` for a split and `Cash > GCash` for a transfer.
    pub accounts: Option<String>,
    pub author: String,
    amount_centavos: Centavos,
    net_centavos: Centavos,
}

impl EntryRow {
    /// Negative for money out. An entry that moves no money in or out has its plain amount, which
    /// its reversal negates.
    pub fn get_signed_amount(&self) -> Centavos {
        if self.net_centavos != Centavos::ZERO {
            self.net_centavos
        } else if self.is_mirror {
            -self.amount_centavos
        } else {
            self.amount_centavos
        }
    }

    pub fn is_money_in(&self) -> bool {
        self.net_centavos.is_positive()
    }

    pub fn get_profit_effect(&self) -> Option<Centavos> {
        use EntryType::{Expense, Income, Payroll, Sale};
        matches!(self.entry_type, Sale | Income | Expense | Payroll).then_some(self.net_centavos)
    }

    pub fn get_status_label(&self) -> Option<Label> {
        if self.is_mirror {
            Some(labels::REVERSAL)
        } else {
            labels::get_status_label(self.status)
        }
    }
}

/// Oldest first. Must run on a blocking thread.
pub fn stream_entry_rows<'a>(
    snapshot: &'a mut PgConnection,
    statement: &'a Statement,
) -> impl Iterator<Item = sqlx::Result<EntryRow>> + 'a {
    let rows = sqlx::query_as!(
        EntryRow,
        r#"WITH person AS (SELECT id, name FROM person_summaries WHERE space_id = $1)
           SELECT date, type AS "entry_type: EntryType", status AS "status: EntryStatus",
                  reversed_entry_id IS NOT NULL AS "is_mirror!", note,
                  CASE type
                      WHEN 'loan' THEN coalesce(lender.name, $4) || ' > ' || coalesce(borrower.name, $4)
                      WHEN 'repayment' THEN coalesce(borrower.name, $4) || ' > ' || coalesce(lender.name, $4)
                      ELSE coalesce(payee.name, counterparty)
                  END AS name,
                  categories.name AS "category?",
                  nullif(concat_ws(' > ', lines.sources, lines.destinations), '') AS accounts,
                  author.name AS "author!", amount_centavos, lines.net AS "net_centavos!"
           FROM entries
           JOIN person AS author ON author.id = created_by
           LEFT JOIN person AS payee ON payee.id = person_id
           LEFT JOIN person AS lender ON lender.id = lender_person_id
           LEFT JOIN person AS borrower ON borrower.id = borrower_person_id
           LEFT JOIN categories ON categories.id = category_id
           CROSS JOIN LATERAL (
               SELECT coalesce(sum(net_centavos), 0)::bigint AS net,
                      string_agg(label, ' + ' ORDER BY position) FILTER (WHERE direction = 'out') AS sources,
                      string_agg(label, ' + ' ORDER BY position) FILTER (WHERE direction = 'in') AS destinations
               FROM entry_lines, LATERAL coalesce(
                   (SELECT name FROM accounts WHERE id = account_id),
                   (SELECT $5 || ' ' || name FROM person WHERE id = covered_by_person_id)
               ) AS label
               WHERE entry_id = entries.id
           ) AS lines
           WHERE entries.space_id = $1 AND date >= $2 AND date < $3
           ORDER BY date, sequence"#,
        statement.space_id,
        statement.month.first_day(),
        statement.month.next().first_day(),
        statement.space_name,
        labels::COVERED_BY.translate(statement.language),
    )
    .fetch(snapshot);
    iterate_blocking(rows)
}
