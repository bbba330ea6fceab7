//! Readers of exported files.

use std::{
    collections::HashMap,
    io::{Cursor, read_to_string},
};

use axum::body::Bytes;
use printpdf::{PdfDocument, PdfParseOptions};
use zip::ZipArchive;

use super::Client;

impl Client {
    pub async fn download_file(&self, path: &str) -> Bytes {
        let response = self.get(path).await;
        response.assert_status_ok();
        response.into_bytes()
    }
}

/// Reads a file of a zip, or a part of an .xlsx workbook.
pub fn read_archived_file(archive: &[u8], name: &str) -> String {
    let mut archive = ZipArchive::new(Cursor::new(archive)).unwrap();
    read_to_string(archive.by_name(name).unwrap()).unwrap()
}

/// Returns the values under the header `column` of the archive's CSV file `name`.
pub fn read_csv_column(archive: &[u8], name: &str, column: &str) -> Vec<String> {
    let text = read_archived_file(archive, name);
    csv::Reader::from_reader(text.as_bytes())
        .deserialize::<HashMap<String, String>>()
        .map(|row| row.unwrap().remove(column).unwrap())
        .collect()
}

/// Returns each page's runs of text, in drawing order.
pub fn extract_pdf_pages(pdf: &[u8]) -> Vec<Vec<String>> {
    let document = PdfDocument::parse(pdf, &PdfParseOptions::default(), &mut Vec::new()).unwrap();
    let split_runs = |chunks: Vec<String>| {
        let text = chunks.join("\n");
        text.lines()
            .map(str::trim)
            .filter(|run| !run.is_empty())
            .map(str::to_owned)
            .collect()
    };
    document
        .extract_text()
        .into_iter()
        .map(split_runs)
        .collect()
}

/// Returns the texts and numbers of the workbook's first sheet, row by row.
pub fn read_summary_cells(workbook: &[u8]) -> Vec<String> {
    let find_content = |xml: &str, tag: &str| {
        let (content, _) = xml.split_once(&format!("</{tag}>"))?;
        Some(content.rsplit_once('>')?.1.to_owned())
    };
    let shared_strings: Vec<String> = read_archived_file(workbook, "xl/sharedStrings.xml")
        .split("<si>")
        .filter_map(|item| find_content(item, "t"))
        .collect();
    read_archived_file(workbook, "xl/worksheets/sheet1.xml")
        .split("<c ")
        .filter_map(|cell| {
            let value = find_content(cell, "v")?;
            let is_shared_string = cell.contains(r#"t="s""#);
            Some(if is_shared_string {
                shared_strings[value.parse::<usize>().unwrap()].clone()
            } else {
                value
            })
        })
        .collect()
}
