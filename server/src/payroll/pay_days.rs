//! Confirms and skips pay days. The space lock ensures that each is closed only once.

use axum::{extract::State, http::StatusCode};
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{calculation::load_sales_base, rule::StoredRule, store::load_rule};
use crate::{
    dates::check_date_range,
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    ledger::{
        Direction, EntryType, NewEntry, NewLine, PostingOptions, PostingResponse, PostingStart,
        begin_locked, begin_posting,
    },
    loans::{Parties, check_repayment},
    membership::{CanManage, Member, Membership},
    money::{Amount, Centavos},
    schedule::PayPeriod,
    state::AppState,
    text::Note,
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct ConfirmPayDayRequest {
    /// The client id, which becomes the first entry's id.
    id: Uuid,
    /// The rule's earliest due pay day.
    pay_date: NaiveDate,
    /// The pay that the caller saw. It is refused when the rule now gives another amount.
    gross_centavos: Amount,
    /// The sales base that the caller saw. Sales entered since then go to the next pay day.
    sales_base_centavos: Option<Amount>,
    /// 0 up to the lesser of the gross pay and what the person owes the space.
    deduction_centavos: Centavos,
    /// Required unless the deduction is the whole pay.
    account_id: Option<Uuid>,
    /// The date of the entries: when the money was paid.
    date: NaiveDate,
    note: Note,
    #[serde(flatten)]
    options: PostingOptions,
}

impl ConfirmPayDayRequest {
    fn build_entries(&self, payee_id: Uuid) -> ApiResult<Vec<NewEntry>> {
        let net = Centavos::from(self.gross_centavos) - self.deduction_centavos;
        let build_entry = |entry_type, amount| NewEntry {
            person_id: Some(payee_id),
            ..NewEntry::new(entry_type, amount, self.date, &self.note)
        };
        let mut entries = Vec::new();
        if net.is_positive() {
            let account_id = self.account_id.ok_or_else(|| {
                ApiError::invalid_field("accountId", "is required when any pay is left")
            })?;
            entries.push(NewEntry {
                lines: vec![NewLine::for_account(account_id, Direction::Out, net)],
                ..build_entry(EntryType::Payroll, net)
            });
        }
        if self.deduction_centavos.is_positive() {
            entries.push(NewEntry {
                borrower_person_id: Some(payee_id),
                ..build_entry(EntryType::Repayment, self.deduction_centavos)
            });
        }
        Ok(entries)
    }
}

/// A rule's earliest due pay day, with its current sales base.
struct ClosablePayDay {
    rule: StoredRule,
    period: PayPeriod,
    sales_base: Centavos,
}

/// The posting that confirms a pay day.
struct Confirmation {
    entry_id: Uuid,
    deduction: Centavos,
}

impl ClosablePayDay {
    async fn load(
        connection: &mut PgConnection,
        member: &Membership,
        pay_rule_id: Uuid,
        pay_date: NaiveDate,
    ) -> ApiResult<Self> {
        let rule = load_rule(connection, member.space_id, pay_rule_id).await?;
        let due_periods: Vec<PayPeriod> = rule.iter_due_periods(member.today).collect();
        if !due_periods.iter().any(|period| period.end_date == pay_date) {
            return Err(ApiError::PayDayNotDue);
        }
        let period = due_periods[0];
        if period.end_date != pay_date {
            return Err(ApiError::EarlierPayDayOpen {
                pay_date: period.end_date,
            });
        }
        let sales_base = load_sales_base(connection, member.space_id, rule.id, period).await?;
        Ok(Self {
            rule,
            period,
            sales_base: sales_base.total_centavos,
        })
    }

    fn calculate_gross(&self) -> Centavos {
        self.rule.terms.calculate_gross(self.sales_base)
    }

    /// With no `confirmation` the pay day is skipped.
    async fn close(
        &self,
        connection: &mut PgConnection,
        space_id: Uuid,
        confirmation: Option<Confirmation>,
    ) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO pay_days (
                 space_id, pay_rule_id, pay_date, period_start_date,
                 sales_base_centavos, gross_centavos, deduction_centavos, entry_id, is_skipped
             )
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
             ON CONFLICT (pay_rule_id, pay_date) DO UPDATE
             SET sales_base_centavos = $5, gross_centavos = $6, deduction_centavos = $7,
                 entry_id = $8, is_skipped = $9",
            space_id,
            self.rule.id,
            self.period.end_date,
            self.period.start_date,
            self.sales_base.0,
            self.calculate_gross().0,
            confirmation
                .as_ref()
                .map_or(0, |posting| posting.deduction.0),
            confirmation.as_ref().map(|posting| posting.entry_id),
            confirmation.is_none(),
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

/// Confirm a pay day
///
/// Posts a payroll entry for the pay less the deduction, and a repayment with no account line for
/// the deduction. Undoing or reversing either removes both and makes the pay day due again.
#[utoipa::path(post, path = "/spaces/{spaceId}/pay-rules/{payRuleId}/confirm", tag = "pay", responses((status = OK, body = PostingResponse)))]
pub(super) async fn confirm_pay_day(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, pay_rule_id)): Path<(Uuid, Uuid)>,
    Json(request): Json<ConfirmPayDayRequest>,
) -> ApiResult<Json<PostingResponse>> {
    let content = (pay_rule_id, &request);
    let mut posting =
        match begin_posting(&state.pool, &member, request.id, &request.options, &content).await? {
            PostingStart::Replay(response) => return Ok(Json(response)),
            PostingStart::New(posting) => posting,
        };
    let connection = posting.get_connection();
    let mut pay_day =
        ClosablePayDay::load(connection, &member, pay_rule_id, request.pay_date).await?;
    if let Some(seen_base) = request.sales_base_centavos {
        pay_day.sales_base = pay_day.sales_base.min(seen_base.into());
    }
    let gross_centavos = pay_day.calculate_gross();
    if gross_centavos != request.gross_centavos.into() {
        return Err(ApiError::PayChanged { gross_centavos });
    }
    let deduction = request.deduction_centavos;
    if !(Centavos::ZERO..=gross_centavos).contains(&deduction) {
        let reason = "must be 0 to `grossCentavos`";
        return Err(ApiError::invalid_field("deductionCentavos", reason));
    }
    let payee_id = pay_day.rule.person_id;
    let debt = Parties::owed_to_space(payee_id);
    check_repayment(connection, member.space_id, debt, deduction).await?;

    posting
        .post_entries(&request.build_entries(payee_id)?)
        .await?;
    let confirmation = Confirmation {
        entry_id: request.id,
        deduction,
    };
    pay_day
        .close(
            posting.get_connection(),
            member.space_id,
            Some(confirmation),
        )
        .await?;
    Ok(Json(posting.commit().await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct PayDayRequest {
    pay_date: NaiveDate,
}

/// Skip a rule's earliest due pay day
///
/// Nothing is posted, and its sales do not count toward the next pay day.
#[utoipa::path(post, path = "/spaces/{spaceId}/pay-rules/{payRuleId}/skip", tag = "pay", responses((status = NO_CONTENT)))]
pub(super) async fn skip_pay_day(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, pay_rule_id)): Path<(Uuid, Uuid)>,
    Json(request): Json<PayDayRequest>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    let pay_day =
        ClosablePayDay::load(&mut transaction, &member, pay_rule_id, request.pay_date).await?;
    pay_day
        .close(&mut transaction, member.space_id, None)
        .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Make a skipped pay day due again
///
/// Idempotent. A confirmed pay day is undone or reversed instead.
#[utoipa::path(post, path = "/spaces/{spaceId}/pay-rules/{payRuleId}/restore", tag = "pay", responses((status = NO_CONTENT)))]
pub(super) async fn restore_pay_day(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, pay_rule_id)): Path<(Uuid, Uuid)>,
    Json(request): Json<PayDayRequest>,
) -> ApiResult<StatusCode> {
    check_date_range("payDate", request.pay_date)?;
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    sqlx::query!(
        "UPDATE pay_days SET is_skipped = false
         WHERE space_id = $1 AND pay_rule_id = $2 AND pay_date = $3 AND entry_id IS NULL
         RETURNING pay_date",
        member.space_id,
        pay_rule_id,
        request.pay_date,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
