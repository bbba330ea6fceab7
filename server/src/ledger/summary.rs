//! The one representation of an entry in responses.

use std::collections::HashMap;

use anyhow::Context;
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Direction, EntryStatus, EntryType};
use crate::{
    accounts::AccountKind,
    error::{ApiError, ApiResult},
    money::Centavos,
    person_summary::{PersonSummary, load_person_summaries_by_id},
    receipts::Receipt,
};

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EntrySummary {
    pub id: Uuid,
    /// Shared by the entries that were saved together.
    pub posting_id: Uuid,
    #[serde(rename = "type")]
    pub entry_type: EntryType,
    pub status: EntryStatus,
    /// Always positive.
    pub amount_centavos: Centavos,
    /// The sign of the lines' sum: null with no lines, and for a transfer between accounts.
    #[schema(required)]
    pub direction: Option<Direction>,
    pub date: NaiveDate,
    #[schema(required)]
    pub due_date: Option<NaiveDate>,
    pub note: String,
    #[schema(required)]
    pub counterparty: Option<String>,
    #[schema(required)]
    pub category: Option<CategorySummary>,
    pub lines: Vec<EntryLine>,
    pub author: PersonSummary,
    /// Of a loan, or of the debt that a repayment reduces. Null there means the space.
    #[schema(required)]
    pub lender: Option<PersonSummary>,
    /// Of a loan, or of the debt that a repayment reduces. Null there means the space.
    #[schema(required)]
    pub borrower: Option<PersonSummary>,
    /// The recipient of payroll or a profit share, or the other party of a transfer. A repayment
    /// has one only when it is a deduction from that person's pay.
    #[schema(required)]
    pub person: Option<PersonSummary>,
    /// Of a bill or receivable: the sum of its payments.
    pub paid_centavos: Centavos,
    /// The bill or receivable that this entry pays.
    #[schema(required)]
    pub parent_entry_id: Option<Uuid>,
    /// Set on a mirror: the entry that it reverses.
    #[schema(required)]
    pub reversed_entry_id: Option<Uuid>,
    /// True for an adjustment that cancels money which a balance count already included.
    pub is_balance_count_offset: bool,
    /// Oldest first, at most 3.
    pub receipts: Vec<Receipt>,
    pub version: i32,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EntryLine {
    /// Null on a covered line.
    #[schema(required)]
    pub account: Option<AccountSummary>,
    #[schema(required)]
    pub covered_by: Option<PersonSummary>,
    /// True for a covered line that need not be paid back.
    pub is_waived: bool,
    pub direction: Direction,
    pub amount_centavos: Centavos,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct AccountSummary {
    pub id: Uuid,
    pub name: String,
    pub kind: AccountKind,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct CategorySummary {
    pub id: Uuid,
    pub name: String,
    pub icon: String,
}

struct EntryRow {
    id: Uuid,
    posting_id: Uuid,
    entry_type: EntryType,
    status: EntryStatus,
    amount_centavos: Centavos,
    date: NaiveDate,
    due_date: Option<NaiveDate>,
    note: String,
    counterparty: Option<String>,
    category: Option<Json<CategorySummary>>,
    lines: Json<Vec<LineRow>>,
    created_by: Uuid,
    lender_person_id: Option<Uuid>,
    borrower_person_id: Option<Uuid>,
    person_id: Option<Uuid>,
    paid_centavos: Centavos,
    parent_entry_id: Option<Uuid>,
    reversed_entry_id: Option<Uuid>,
    balance_count_id: Option<Uuid>,
    receipt_ids: Vec<Uuid>,
    version: i32,
    created_at: DateTime<Utc>,
}

#[derive(Deserialize)]
struct LineRow {
    account: Option<AccountSummary>,
    covered_by_person_id: Option<Uuid>,
    is_waived: bool,
    direction: Direction,
    amount_centavos: Centavos,
}

/// Fails with 404 when the space has no such entry.
pub async fn load_entry_summary(
    connection: &mut PgConnection,
    space_id: Uuid,
    entry_id: Uuid,
) -> ApiResult<EntrySummary> {
    load_entry_summaries(connection, space_id, &[entry_id])
        .await?
        .pop()
        .ok_or(ApiError::NotFound)
}

/// Returns the entries in the order of `entry_ids`, without those that the space does not have.
pub async fn load_entry_summaries(
    connection: &mut PgConnection,
    space_id: Uuid,
    entry_ids: &[Uuid],
) -> ApiResult<Vec<EntrySummary>> {
    if entry_ids.is_empty() {
        return Ok(Vec::new());
    }
    // The subquery hides the array's length, so one cached plan serves every call. Unlike `=`,
    // IS NOT DISTINCT FROM cannot make that plan scan the whole space by index.
    let rows = sqlx::query_as!(
        EntryRow,
        r#"SELECT entries.id, posting_id, type AS "entry_type: EntryType", status AS "status: EntryStatus",
                  amount_centavos, date, due_date, note, counterparty, created_by, lender_person_id,
                  borrower_person_id, person_id, paid_centavos, parent_entry_id, reversed_entry_id,
                  balance_count_id, version, created_at,
                  (SELECT json_build_object('id', id, 'name', name, 'icon', icon)
                   FROM categories WHERE id = entries.category_id) AS "category: Json<CategorySummary>",
                  to_json(ARRAY(
                      SELECT json_build_object(
                          'account', (SELECT json_build_object('id', id, 'name', name, 'kind', kind)
                                      FROM accounts WHERE id = account_id),
                          'covered_by_person_id', covered_by_person_id, 'is_waived', is_waived,
                          'direction', direction, 'amount_centavos', amount_centavos
                      )
                      FROM entry_lines WHERE entry_id = entries.id ORDER BY position
                  )) AS "lines!: Json<Vec<LineRow>>",
                  coalesce(receipt_ids, '{}') AS "receipt_ids!"
           FROM entries
           LEFT JOIN (
               SELECT entry_id, array_agg(id ORDER BY sequence) AS receipt_ids FROM receipts
               WHERE entry_id = ANY((SELECT $2::uuid[])::uuid[]) AND NOT is_removed GROUP BY entry_id
           ) AS attached ON attached.entry_id = entries.id
           WHERE id = ANY((SELECT $2::uuid[])::uuid[]) AND space_id IS NOT DISTINCT FROM $1
           ORDER BY array_position($2, id)"#,
        space_id,
        entry_ids,
    )
    .fetch_all(&mut *connection)
    .await?;

    let mut person_ids: Vec<Uuid> = rows.iter().flat_map(EntryRow::list_person_ids).collect();
    person_ids.sort_unstable();
    person_ids.dedup();
    let people = load_person_summaries_by_id(connection, space_id, &person_ids).await?;
    rows.into_iter()
        .map(|row| row.into_summary(space_id, &people))
        .collect()
}

impl EntryRow {
    fn list_person_ids(&self) -> impl Iterator<Item = Uuid> {
        [
            Some(self.created_by),
            self.lender_person_id,
            self.borrower_person_id,
            self.person_id,
        ]
        .into_iter()
        .chain(self.lines.iter().map(|line| line.covered_by_person_id))
        .flatten()
    }

    fn into_summary(
        self,
        space_id: Uuid,
        people: &HashMap<Uuid, PersonSummary>,
    ) -> ApiResult<EntrySummary> {
        let find_person = |person_id: Option<Uuid>| people.get(&person_id?).cloned();
        let net = self
            .lines
            .iter()
            .map(|line| line.direction.apply_sign(line.amount_centavos))
            .sum();
        let lines = self.lines.0.into_iter().map(|line| EntryLine {
            account: line.account,
            covered_by: find_person(line.covered_by_person_id),
            is_waived: line.is_waived,
            direction: line.direction,
            amount_centavos: line.amount_centavos,
        });
        Ok(EntrySummary {
            id: self.id,
            posting_id: self.posting_id,
            entry_type: self.entry_type,
            status: self.status,
            amount_centavos: self.amount_centavos,
            direction: Direction::from_net(net),
            date: self.date,
            due_date: self.due_date,
            note: self.note,
            counterparty: self.counterparty,
            category: self.category.map(|category| category.0),
            lines: lines.collect(),
            author: find_person(Some(self.created_by))
                .context("`created_by` names no person of the space")?,
            lender: find_person(self.lender_person_id),
            borrower: find_person(self.borrower_person_id),
            person: find_person(self.person_id),
            paid_centavos: self.paid_centavos,
            parent_entry_id: self.parent_entry_id,
            reversed_entry_id: self.reversed_entry_id,
            is_balance_count_offset: self.balance_count_id.is_some(),
            receipts: self
                .receipt_ids
                .into_iter()
                .map(|id| Receipt::new(space_id, id))
                .collect(),
            version: self.version,
            created_at: self.created_at,
        })
    }
}
