use axum::extract::State;
use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::rule::get_visible_payee_id;
use crate::{
    cursor::{Cursor, EntryKey, PageQuery},
    error::ApiResult,
    extract::{Json, Query},
    membership::{CanView, Member},
    money::Centavos,
    person_summary::PersonSummary,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct PayHistory {
    items: Vec<ClosedPayDay>,
    #[schema(required, value_type = Option<String>)]
    next_cursor: Option<Cursor>,
}

/// A confirmed or skipped pay day, with the amounts of that time.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ClosedPayDay {
    pay_rule_id: Uuid,
    person: PersonSummary,
    period_start_date: NaiveDate,
    pay_date: NaiveDate,
    gross_centavos: Centavos,
    deduction_centavos: Centavos,
    /// The first entry of the posting. Null for a skipped pay day.
    #[schema(required)]
    entry_id: Option<Uuid>,
}

/// List the confirmed and skipped pay days, newest first
///
/// A manager gets everyone's. Any other member gets only their own.
#[utoipa::path(get, path = "/spaces/{spaceId}/pay-history", tag = "pay", params(PageQuery), responses((status = OK, body = PayHistory)))]
pub(super) async fn list_pay_history(
    State(state): State<AppState>,
    member: Member<CanView>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<PayHistory>> {
    let upper_bound = page.get_upper_bound();
    let rows = sqlx::query!(
        r#"SELECT pay_rule_id, pay_date, period_start_date, gross_centavos, deduction_centavos, entry_id,
                  sequence, person_id, payees.name AS "name!", payees.photo_id
           FROM (
               SELECT pay_days.*, person_id FROM pay_days JOIN pay_rules ON pay_rules.id = pay_rule_id
               WHERE pay_days.space_id = $1 AND NOT is_open AND ($2::uuid IS NULL OR person_id = $2)
                   AND (pay_date, sequence) < ($3, $4)
               ORDER BY pay_date DESC, sequence DESC LIMIT $5
           ) AS page
           JOIN person_summaries AS payees ON payees.space_id = $1 AND payees.id = person_id
           ORDER BY pay_date DESC, sequence DESC"#,
        member.space_id,
        get_visible_payee_id(&member),
        upper_bound.date,
        upper_bound.sequence,
        page.get_row_limit()?,
    )
    .fetch_all(&state.pool)
    .await?;

    let mut keys: Vec<EntryKey> = rows
        .iter()
        .map(|row| EntryKey {
            id: row.pay_rule_id,
            date: row.pay_date,
            sequence: row.sequence,
        })
        .collect();
    let next_cursor = page.truncate_page(&mut keys);
    let items = rows.into_iter().take(keys.len()).map(|row| ClosedPayDay {
        pay_rule_id: row.pay_rule_id,
        person: PersonSummary::new(row.person_id, row.name, row.photo_id),
        period_start_date: row.period_start_date,
        pay_date: row.pay_date,
        gross_centavos: Centavos(row.gross_centavos),
        deduction_centavos: Centavos(row.deduction_centavos),
        entry_id: row.entry_id,
    });
    Ok(Json(PayHistory {
        items: items.collect(),
        next_cursor,
    }))
}
