use axum::extract::State;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::split::{PartnerRate, calculate_payouts};
use crate::{
    dates::check_not_in_future,
    error::{ApiError, ApiResult},
    extract::Json,
    ledger::{
        Direction, EntryType, NewEntry, NewLine, PostingOptions, PostingResponse, PostingStart,
        begin_posting,
    },
    membership::{CanManage, Member},
    money::{Amount, BasisPoints, Centavos},
    month::Month,
    person_summary::load_person_summaries_by_id,
    state::AppState,
    text::Note,
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct CreateProfitShareRequest {
    /// The client id, which becomes the id of the share and of its first entry.
    id: Uuid,
    /// The month whose profit is shared.
    month: Month,
    amount_centavos: Amount,
    account_id: Uuid,
    /// 1 to 20 different people, whose rates total 100%.
    partners: Vec<PartnerRate>,
    /// The date of the entries: when the money was paid.
    date: NaiveDate,
    note: Note,
    #[serde(flatten)]
    options: PostingOptions,
}

impl CreateProfitShareRequest {
    fn list_person_ids(&self) -> Vec<Uuid> {
        self.partners
            .iter()
            .map(|partner| partner.person_id)
            .collect()
    }

    fn list_rates(&self) -> Vec<BasisPoints> {
        self.partners
            .iter()
            .map(|partner| partner.rate_basis_points)
            .collect()
    }

    fn build_entries(&self, payouts: &[Centavos]) -> Vec<NewEntry> {
        self.partners
            .iter()
            .zip(payouts)
            .filter(|(_, payout)| payout.is_positive())
            .map(|(partner, &payout)| NewEntry {
                lines: vec![NewLine::for_account(
                    self.account_id,
                    Direction::Out,
                    payout,
                )],
                person_id: Some(partner.person_id),
                ..NewEntry::new(EntryType::ProfitShare, payout, self.date, &self.note)
            })
            .collect()
    }
}

/// Share profit
///
/// Posts one payout for each partner; they are undone and reversed together. More than the month's
/// undistributed profit is accepted, and the preview warns about it.
#[utoipa::path(post, path = "/spaces/{spaceId}/profit-shares", tag = "profit shares", responses((status = OK, body = PostingResponse)))]
pub(super) async fn create_profit_share(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Json(request): Json<CreateProfitShareRequest>,
) -> ApiResult<Json<PostingResponse>> {
    member.require_group()?;
    let mut posting =
        match begin_posting(&state.pool, &member, request.id, &request.options, &request).await? {
            PostingStart::Replay(response) => return Ok(Json(response)),
            PostingStart::New(posting) => posting,
        };
    check_not_in_future("month", request.month.first_day(), member.today)?;
    let payouts = calculate_payouts(request.amount_centavos, &request.list_rates(), "partners")?;
    let person_ids = request.list_person_ids();
    let people =
        load_person_summaries_by_id(posting.get_connection(), member.space_id, &person_ids).await?;
    if people.len() != person_ids.len() {
        let reason = "must name different people of this space";
        return Err(ApiError::invalid_field("partners", reason));
    }
    posting
        .post_entries(&request.build_entries(&payouts))
        .await?;
    insert_share(
        posting.get_connection(),
        member.space_id,
        &request,
        &payouts,
    )
    .await?;
    Ok(Json(posting.commit().await?))
}

async fn insert_share(
    connection: &mut PgConnection,
    space_id: Uuid,
    request: &CreateProfitShareRequest,
    payouts: &[Centavos],
) -> ApiResult<()> {
    sqlx::query!(
        "WITH share AS (INSERT INTO profit_shares (id, space_id, month, amount_centavos) VALUES ($1, $2, $3, $4))
         INSERT INTO profit_share_lines (
             profit_share_id, space_id, person_id, rate_basis_points, amount_centavos, position
         )
         SELECT $1, $2, lines.* FROM unnest($5::uuid[], $6::integer[], $7::bigint[]) WITH ORDINALITY AS lines",
        request.id,
        space_id,
        request.month.first_day(),
        Centavos::from(request.amount_centavos).0,
        &request.list_person_ids(),
        request.list_rates() as Vec<BasisPoints>,
        payouts as &[Centavos],
    )
    .execute(connection)
    .await?;
    Ok(())
}
