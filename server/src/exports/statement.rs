//! A month report as labelled rows. The PDF and the workbook both render it, so they agree.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    format::{format_day, format_month},
    labels::{self, Label},
};
use crate::{
    error::ApiResult,
    membership::Membership,
    money::Centavos,
    month::Month,
    reports::{MonthReport, load_month_report},
    spaces::SpaceKind,
    users::Language,
};

pub struct Statement {
    pub space_id: Uuid,
    pub month: Month,
    pub language: Language,
    pub space_name: String,
    pub month_title: String,
    pub footer: String,
    pub headline_figures: [(&'static str, Centavos); 3],
    pub sections: Vec<Section>,
}

pub struct Section {
    pub title: String,
    /// One title for each amount of a row, or none when rows have one amount.
    pub column_titles: Vec<&'static str>,
    pub rows: Vec<FigureRow>,
}

pub struct FigureRow {
    pub label: String,
    pub amounts: Vec<Centavos>,
    pub is_total: bool,
}

pub async fn load_statement(
    snapshot: &mut PgConnection,
    membership: &Membership,
    month: Month,
    language: Language,
) -> ApiResult<Statement> {
    let space_id = membership.space_id;
    let report = load_month_report(snapshot, space_id, month).await?;
    let space_name = match membership.space_kind {
        SpaceKind::Personal => labels::PERSONAL.translate(language).to_owned(),
        SpaceKind::Group => {
            sqlx::query_scalar!("SELECT name FROM spaces WHERE id = $1", space_id)
                .fetch_one(snapshot)
                .await?
        }
    };
    let today = format!(
        "{}, {}",
        format_day(membership.today, language),
        membership.today.format("%Y")
    );
    let builder = SectionBuilder {
        report: &report,
        language,
    };
    let mut sections = vec![
        builder.build_profit(),
        builder.build_cash_flow(),
        builder.build_cash_by_kind(),
        builder.build_spending(),
        builder.build_limits(),
        builder.build_outstanding(&today),
    ];
    sections.retain(|section| !section.rows.is_empty());
    Ok(Statement {
        space_id,
        month,
        language,
        space_name,
        month_title: format_month(month, language),
        footer: format!("{} {today}", labels::PREPARED_ON.translate(language)),
        headline_figures: [
            (
                labels::PROFIT.translate(language),
                report.profit.profit_centavos,
            ),
            (
                labels::OPENING_CASH.translate(language),
                report.cash.opening_centavos,
            ),
            (
                labels::CLOSING_CASH.translate(language),
                report.cash.closing_centavos,
            ),
        ],
        sections,
    })
}

struct SectionBuilder<'a> {
    report: &'a MonthReport,
    language: Language,
}

impl SectionBuilder<'_> {
    fn build_profit(&self) -> Section {
        let profit = &self.report.profit;
        let mut rows = vec![
            self.build_row(labels::TOTAL_SALES, profit.sales_centavos),
            self.build_row(labels::OTHER_INCOME, profit.income_centavos),
            self.build_row(labels::EXPENSES, -profit.expenses_centavos),
            self.build_row(labels::PAY, -profit.payroll_centavos),
            self.build_total(labels::PROFIT, profit.profit_centavos),
        ];
        if self.report.pay_settled_centavos != Centavos::ZERO {
            let profit_after = self.report.profit_after_pay_settled_centavos;
            rows.push(self.build_row(labels::PAY_SETTLED, -self.report.pay_settled_centavos));
            rows.push(self.build_total(labels::PROFIT_AFTER_PAY_SETTLED, profit_after));
        }
        self.build_section(labels::PROFIT, &[], rows)
    }

    fn build_cash_flow(&self) -> Section {
        let cash = &self.report.cash;
        let mut rows = vec![self.build_total(labels::OPENING_CASH, cash.opening_centavos)];
        for change in &cash.changes {
            rows.push(self.build_row(
                labels::get_cause_label(change.cause),
                change.amount_centavos,
            ));
        }
        rows.push(self.build_total(labels::CLOSING_CASH, cash.closing_centavos));
        self.build_section(labels::CASH_FLOW, &[], rows)
    }

    fn build_cash_by_kind(&self) -> Section {
        let rows = self.report.cash.kinds.iter().map(|kind| FigureRow {
            label: self.translate(labels::get_account_kind_label(kind.kind)),
            amounts: vec![kind.opening_centavos, kind.closing_centavos],
            is_total: false,
        });
        let columns = [labels::OPENING_CASH, labels::CLOSING_CASH];
        self.build_section(labels::CASH_BY_KIND, &columns, rows.collect())
    }

    fn build_spending(&self) -> Section {
        let mut rows = Vec::new();
        for share in &self.report.spending {
            let label = match &share.category_name {
                Some(name) => name.clone(),
                None if share.is_payroll => self.translate(labels::PAY),
                None => self.translate(labels::NO_CATEGORY),
            };
            rows.push(FigureRow {
                label,
                amounts: vec![share.amount_centavos],
                is_total: false,
            });
        }
        rows.push(self.build_total(
            labels::TOTAL_EXPENSES,
            self.report.profit.total_expenses_centavos,
        ));
        self.build_section(labels::SPENDING, &[], rows)
    }

    fn build_limits(&self) -> Section {
        let rows = self.report.limits.iter().map(|limit| FigureRow {
            label: if limit.spent_centavos > limit.limit_centavos {
                format!(
                    "{} ({})",
                    limit.category_name,
                    self.translate(labels::OVER_LIMIT)
                )
            } else {
                limit.category_name.clone()
            },
            amounts: vec![limit.limit_centavos, limit.spent_centavos],
            is_total: false,
        });
        self.build_section(
            labels::LIMITS,
            &[labels::LIMIT, labels::SPENT],
            rows.collect(),
        )
    }

    fn build_outstanding(&self, today: &str) -> Section {
        let outstanding = &self.report.outstanding;
        let rows = [
            (labels::UNPAID_BILLS, outstanding.bills_centavos),
            (labels::UNCOLLECTED, outstanding.receivables_centavos),
            (
                labels::LOANS_TO_COLLECT,
                outstanding.loans_owed_to_space_centavos,
            ),
            (
                labels::LOANS_TO_REPAY,
                outstanding.loans_owed_by_space_centavos,
            ),
        ];
        Section {
            title: format!("{} {today}", self.translate(labels::OUTSTANDING)),
            column_titles: Vec::new(),
            rows: rows
                .into_iter()
                .filter(|(_, amount)| amount.is_positive())
                .map(|(label, amount)| self.build_row(label, amount))
                .collect(),
        }
    }

    fn build_section(&self, title: Label, columns: &[Label], rows: Vec<FigureRow>) -> Section {
        let column_titles = columns
            .iter()
            .map(|column| column.translate(self.language))
            .collect();
        Section {
            title: self.translate(title),
            column_titles,
            rows,
        }
    }

    fn build_row(&self, label: Label, amount: Centavos) -> FigureRow {
        FigureRow {
            label: self.translate(label),
            amounts: vec![amount],
            is_total: false,
        }
    }

    fn build_total(&self, label: Label, amount: Centavos) -> FigureRow {
        FigureRow {
            is_total: true,
            ..self.build_row(label, amount)
        }
    }

    fn translate(&self, label: Label) -> String {
        label.translate(self.language).to_owned()
    }
}
