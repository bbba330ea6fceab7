use uuid::Uuid;

use super::{NewEntry, Posting};
use crate::{accounts::Account, error::ApiResult, money::Centavos};

impl Posting<'_> {
    /// Records that `account` held `actual_balance` at Save, and posts the difference unless it is zero.
    pub async fn correct_balance(
        &mut self,
        account: &Account,
        actual_balance: Centavos,
        reason: &str,
    ) -> ApiResult<()> {
        account.require_active()?;
        let saved_date = self
            .saved_at
            .with_timezone(&self.member.time_zone)
            .date_naive();
        let date = saved_date.max(account.opening_date);
        // A queued count cannot include the money that moved while it waited.
        let net_since_save = sqlx::query_scalar!(
            r#"SELECT coalesce(sum(lines.net_centavos), 0)::bigint AS "net!: Centavos"
               FROM entry_lines AS lines
               JOIN entries ON entries.id = lines.entry_id
               JOIN postings ON postings.id = entries.posting_id
               WHERE lines.account_id = $1 AND lines.entry_date >= $2
                   AND entries.balance_count_id IS NULL AND postings.saved_at > $3"#,
            account.id,
            date,
            self.saved_at,
        )
        .fetch_one(&mut *self.transaction)
        .await?;

        let difference = actual_balance - (account.balance_centavos - net_since_save);
        let adjustment = NewEntry::build_adjustment(account.id, difference, date, reason);
        self.post_entries(adjustment.as_slice()).await?;
        sqlx::query!(
            "INSERT INTO balance_counts (id, space_id, account_id, posting_id, date, balance_centavos, counted_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7)",
            Uuid::now_v7(),
            self.member.space_id,
            account.id,
            self.id,
            date,
            actual_balance.0,
            self.saved_at,
        )
        .execute(&mut *self.transaction)
        .await?;
        Ok(())
    }
}
