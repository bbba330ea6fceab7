use axum::extract::State;
use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    cursor::{Cursor, EntryKey, PageQuery},
    error::ApiResult,
    extract::{Json, Query},
    ledger::begin_snapshot,
    membership::{CanView, Member},
    money::{BasisPoints, Centavos},
    month::Month,
    person_summary::PersonSummary,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct ProfitSharePage {
    items: Vec<ProfitShare>,
    #[schema(required, value_type = Option<String>)]
    next_cursor: Option<Cursor>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProfitShare {
    /// Also the id of its first entry. Reversing that entry reverses the whole share.
    id: Uuid,
    /// The month whose profit was shared.
    month: Month,
    date: NaiveDate,
    amount_centavos: Centavos,
    is_reversed: bool,
    payouts: Vec<PartnerPayout>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PartnerPayout {
    person: PersonSummary,
    rate_basis_points: BasisPoints,
    amount_centavos: Centavos,
}

/// List the profit shares, newest first
#[utoipa::path(get, path = "/spaces/{spaceId}/profit-shares", tag = "profit shares", params(PageQuery), responses((status = OK, body = ProfitSharePage)))]
pub(super) async fn list_profit_shares(
    State(state): State<AppState>,
    member: Member<CanView>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<ProfitSharePage>> {
    let upper_bound = page.get_upper_bound();
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let shares = sqlx::query!(
        "SELECT id, month, shares.amount_centavos, date, sequence, is_active
         FROM entries JOIN profit_shares AS shares USING (space_id, id)
         WHERE space_id = $1 AND type = 'profit_share' AND (date, sequence) < ($2, $3)
         ORDER BY date DESC, sequence DESC LIMIT $4",
        member.space_id,
        upper_bound.date,
        upper_bound.sequence,
        page.get_row_limit()?,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    let mut keys: Vec<EntryKey> = shares
        .iter()
        .map(|share| EntryKey {
            id: share.id,
            date: share.date,
            sequence: share.sequence,
        })
        .collect();
    let next_cursor = page.truncate_page(&mut keys);
    let share_ids: Vec<Uuid> = keys.iter().map(|key| key.id).collect();
    let lines = sqlx::query!(
        r#"SELECT profit_share_id, person_id, rate_basis_points, amount_centavos,
                  partners.name AS "name!", partners.photo_id
           FROM profit_share_lines
           JOIN person_summaries AS partners ON partners.space_id = $1 AND partners.id = person_id
           WHERE profit_share_id = ANY($2) ORDER BY position"#,
        member.space_id,
        &share_ids,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    snapshot.commit().await?;

    let items = shares
        .into_iter()
        .take(keys.len())
        .map(|share| ProfitShare {
            id: share.id,
            month: Month::from_date(share.month),
            date: share.date,
            amount_centavos: Centavos(share.amount_centavos),
            is_reversed: !share.is_active,
            payouts: lines
                .iter()
                .filter(|line| line.profit_share_id == share.id)
                .map(|line| PartnerPayout {
                    person: PersonSummary::new(line.person_id, line.name.clone(), line.photo_id),
                    rate_basis_points: BasisPoints(line.rate_basis_points),
                    amount_centavos: Centavos(line.amount_centavos),
                })
                .collect(),
        });
    Ok(Json(ProfitSharePage {
        items: items.collect(),
        next_cursor,
    }))
}
