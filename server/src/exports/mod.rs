//! Files to share: a month as a PDF or a workbook, and all records as CSV files in a zip.

mod archive;
mod download;
mod entry_rows;
mod format;
mod labels;
mod pdf;
mod statement;
mod tables;
mod workbook;

use axum::{extract::State, response::Response};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::download::ExportSlots;
use self::{download::Download, statement::load_statement};
use crate::{
    error::ApiResult,
    extract::Query,
    membership::{CanView, Member},
    reports::MonthQuery,
    state::AppState,
    users::Language,
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(download_month_pdf))
        .routes(routes!(download_month_workbook))
        .routes(routes!(download_all_records))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct LanguageQuery {
    /// The language of the file's labels. The default is English.
    #[serde(default)]
    #[param(inline, required = false)]
    language: Language,
}

/// Download a month's statement as a PDF
#[utoipa::path(get, path = "/spaces/{spaceId}/reports/pdf", tag = "exports", params(MonthQuery, LanguageQuery),
    responses((status = OK, description = "The statement", content_type = "application/pdf")))]
async fn download_month_pdf(
    State(state): State<AppState>,
    member: Member<CanView>,
    Query(month_query): Query<MonthQuery>,
    Query(LanguageQuery { language }): Query<LanguageQuery>,
) -> ApiResult<Response> {
    let month = month_query.resolve_month(member.today);
    let mut download = Download::start(&state).await?;
    let statement = load_statement(&mut download.snapshot, &member, month, language).await?;
    Ok(download.stream(
        &format!("kaha-{month}.pdf"),
        "application/pdf",
        move |snapshot, output| {
            pdf::write_pdf(
                &statement,
                entry_rows::stream_entry_rows(snapshot, &statement),
                output,
            )
        },
    ))
}

/// Download a month's summary and entries as an Excel workbook
#[utoipa::path(get, path = "/spaces/{spaceId}/reports/xlsx", tag = "exports", params(MonthQuery, LanguageQuery),
    responses((status = OK, description = "The workbook",
        content_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet")))]
async fn download_month_workbook(
    State(state): State<AppState>,
    member: Member<CanView>,
    Query(month_query): Query<MonthQuery>,
    Query(LanguageQuery { language }): Query<LanguageQuery>,
) -> ApiResult<Response> {
    let month = month_query.resolve_month(member.today);
    let mut download = Download::start(&state).await?;
    let statement = load_statement(&mut download.snapshot, &member, month, language).await?;
    let content_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
    Ok(download.stream(
        &format!("kaha-{month}.xlsx"),
        content_type,
        move |snapshot, output| {
            workbook::write_workbook(
                &statement,
                entry_rows::stream_entry_rows(snapshot, &statement),
                output,
            )
        },
    ))
}

/// Download every record that the caller may see, as CSV files in a zip
#[utoipa::path(get, path = "/spaces/{spaceId}/export", tag = "exports",
    responses((status = OK, description = "The archive", content_type = "application/zip")))]
async fn download_all_records(
    State(state): State<AppState>,
    member: Member<CanView>,
) -> ApiResult<Response> {
    let membership = *member;
    let file_name = format!("kaha-records-{}.zip", member.today);
    let download = Download::start(&state).await?;
    Ok(
        download.stream(&file_name, "application/zip", move |snapshot, output| {
            archive::write_archive(snapshot, &membership, output)
        }),
    )
}
