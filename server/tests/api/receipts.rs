use std::io::{Cursor, Read};

use futures_util::future::join_all;
use image::{DynamicImage, GenericImageView, ImageEncoder, codecs::jpeg::JpegEncoder};
use kaha_server::membership::Role;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;
use zip::ZipArchive;

use crate::support::{
    ResponseExt, TestApp, TestSpace,
    files::read_csv_column,
    ledger::{build_expense, collect_values},
    receipts::build_transparent_png,
};

struct Scenario {
    app: TestApp,
    group: TestSpace,
    cash_id: Uuid,
    /// A ₱200 expense by the manager.
    entry_id: Uuid,
}

impl Scenario {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        let group = app.create_group().await;
        let cash_id = group.create_account("Cash", "cash", 100_000).await;
        let entry_id = group.create_entry(&build_expense(cash_id, 20_000)).await;
        Self {
            app,
            group,
            cash_id,
            entry_id,
        }
    }

    async fn list_receipts(&self) -> Value {
        let path = format!("/entries/{}", self.entry_id);
        self.group.get_json(&path).await["entry"]["receipts"].take()
    }

    async fn list_receipt_ids(&self) -> Value {
        collect_values(&self.list_receipts().await, "/id")
    }

    async fn upload_file(&self, file: Vec<u8>) -> axum_test::TestResponse {
        let path = self.group.build_receipt_path(self.entry_id, Uuid::new_v4());
        self.group.manager.put_photo(&path, file).await
    }

    /// Downloads the first receipt's `photoUrl` or `thumbnailUrl`.
    async fn download_image(&self, url_field: &str) -> Vec<u8> {
        let receipts = self.list_receipts().await;
        let url = receipts[0][url_field].as_str().unwrap();
        self.group.manager.download_file(url).await.into()
    }

    async fn count_stored_images(&self) -> i64 {
        sqlx::query_scalar("SELECT count(jpeg) + count(thumbnail_jpeg) FROM receipts")
            .fetch_one(&self.app.pool)
            .await
            .unwrap()
    }
}

fn get_dimensions(jpeg: &[u8]) -> (u32, u32) {
    image::load_from_memory(jpeg).unwrap().dimensions()
}

#[sqlx::test]
async fn home_lists_an_entrys_receipts_in_upload_order(pool: PgPool) {
    let Scenario {
        group, entry_id, ..
    } = Scenario::new(pool).await;

    let first_id = group.create_receipt(entry_id).await;
    let second_id = group.create_receipt(entry_id).await;

    let home = group.get_json("/home").await;
    assert_eq!(
        collect_values(&home["latestEntries"][0]["receipts"], "/id"),
        json!([first_id, second_id])
    );
}

#[sqlx::test]
async fn a_long_receipt_is_reduced_and_gets_a_thumbnail(pool: PgPool) {
    let scenario = Scenario::new(pool).await;

    scenario
        .upload_file(build_transparent_png(32, 2560))
        .await
        .assert_success();

    assert_eq!(
        get_dimensions(&scenario.download_image("photoUrl").await),
        (26, 2048)
    );
    assert_eq!(
        get_dimensions(&scenario.download_image("thumbnailUrl").await),
        (5, 400)
    );
}

#[sqlx::test]
async fn both_images_lose_their_metadata(pool: PgPool) {
    let scenario = Scenario::new(pool).await;
    let mut file = Vec::new();
    let mut encoder = JpegEncoder::new(&mut file);
    encoder
        .set_exif_metadata(b"II*\0GPS 14.5995".to_vec())
        .unwrap();
    DynamicImage::new_rgb8(8, 8)
        .write_with_encoder(encoder)
        .unwrap();

    scenario.upload_file(file).await.assert_success();

    for url_field in ["photoUrl", "thumbnailUrl"] {
        let jpeg = scenario.download_image(url_field).await;
        assert!(
            !String::from_utf8_lossy(&jpeg).contains("GPS"),
            "{url_field}"
        );
        assert_eq!(get_dimensions(&jpeg), (8, 8));
    }
}

#[sqlx::test]
async fn an_unusable_file_is_refused_and_the_entry_is_kept(pool: PgPool) {
    let scenario = Scenario::new(pool).await;

    let non_image = scenario.upload_file(b"%PDF-1.7".to_vec()).await;
    let oversized = scenario.upload_file(vec![0; 9 << 20]).await;

    non_image.assert_problem(422, "invalid_image");
    oversized.assert_problem(413, "body_too_large");
    assert_eq!(scenario.list_receipts().await, json!([]));
    assert_eq!(scenario.group.get_balance(scenario.cash_id).await, 80_000);
}

#[sqlx::test]
async fn exactly_three_of_six_concurrent_uploads_succeed(pool: PgPool) {
    let Scenario {
        group, entry_id, ..
    } = Scenario::new(pool).await;

    let uploads = (0..6).map(|_| group.put_receipt(entry_id, Uuid::new_v4()).into_future());
    let mut responses = join_all(uploads).await;

    responses.retain(|response| !response.status_code().is_success());
    assert_eq!(responses.len(), 3);
    assert_eq!(
        responses[0].assert_problem(422, "too_many_receipts")["limit"],
        3
    );
}

#[sqlx::test]
async fn a_repeated_upload_succeeds_at_the_limit_and_adds_nothing(pool: PgPool) {
    let scenario = Scenario::new(pool).await;
    let mut receipt_ids = Vec::new();
    for _ in 0..3 {
        receipt_ids.push(scenario.group.create_receipt(scenario.entry_id).await);
    }

    let retry = scenario
        .group
        .put_receipt(scenario.entry_id, receipt_ids[2])
        .await;

    retry.assert_success();
    assert_eq!(scenario.list_receipt_ids().await, json!(receipt_ids));
}

#[sqlx::test]
async fn a_receipt_id_cannot_be_used_through_another_entry(pool: PgPool) {
    let scenario = Scenario::new(pool).await;
    let group = &scenario.group;
    let receipt_id = group.create_receipt(scenario.entry_id).await;
    let other_entry_id = group
        .create_entry(&build_expense(scenario.cash_id, 100))
        .await;

    let upload = group.put_receipt(other_entry_id, receipt_id).await;
    let removal = group.delete_receipt(other_entry_id, receipt_id).await;

    upload.assert_problem(422, "client_id_reused");
    removal.assert_problem(404, "not_found");
    assert_eq!(scenario.list_receipt_ids().await, json!([receipt_id]));
}

#[sqlx::test]
async fn removal_erases_the_images_and_a_late_upload_does_not_restore_them(pool: PgPool) {
    let scenario = Scenario::new(pool).await;
    let Scenario {
        group, entry_id, ..
    } = &scenario;
    let uploaded_id = group.create_receipt(*entry_id).await;

    for receipt_id in [uploaded_id, Uuid::new_v4()] {
        group
            .delete_receipt(*entry_id, receipt_id)
            .await
            .assert_success();
        group
            .put_receipt(*entry_id, receipt_id)
            .await
            .assert_success();
    }

    assert_eq!(scenario.list_receipts().await, json!([]));
    assert_eq!(scenario.count_stored_images().await, 0);
    let photo_path = group.path(&format!("/receipts/{uploaded_id}/photo"));
    group
        .manager
        .get(&photo_path)
        .await
        .assert_problem(404, "not_found");
}

#[sqlx::test]
async fn a_member_cannot_change_the_receipts_of_another_members_entry(pool: PgPool) {
    let Scenario {
        app,
        group,
        entry_id,
        ..
    } = Scenario::new(pool).await;
    let receipt_id = group.create_receipt(entry_id).await;
    let as_ana = group.with_caller(&app.create_member(&group, "Ana", Role::Add).await);

    let upload = as_ana.put_receipt(entry_id, Uuid::new_v4()).await;
    let removal = as_ana.delete_receipt(entry_id, receipt_id).await;

    upload.assert_problem(403, "forbidden");
    removal.assert_problem(403, "forbidden");
}

#[sqlx::test]
async fn the_author_and_a_manager_both_attach_receipts(pool: PgPool) {
    let Scenario {
        app,
        group,
        cash_id,
        ..
    } = Scenario::new(pool).await;
    let as_ana = group.with_caller(&app.create_member(&group, "Ana", Role::Add).await);
    let entry_id = as_ana.create_entry(&build_expense(cash_id, 100)).await;

    as_ana
        .put_receipt(entry_id, Uuid::new_v4())
        .await
        .assert_success();
    group
        .put_receipt(entry_id, Uuid::new_v4())
        .await
        .assert_success();
}

#[sqlx::test]
async fn undo_deletes_the_receipts(pool: PgPool) {
    let scenario = Scenario::new(pool).await;
    scenario.group.create_receipt(scenario.entry_id).await;

    scenario
        .group
        .undo_entry(scenario.entry_id)
        .await
        .assert_success();

    assert_eq!(scenario.count_stored_images().await, 0);
}

#[sqlx::test]
async fn a_reversed_entry_keeps_its_receipts(pool: PgPool) {
    let scenario = Scenario::new(pool).await;
    let receipt_id = scenario.group.create_receipt(scenario.entry_id).await;

    scenario
        .group
        .reverse_entry(scenario.entry_id)
        .await
        .assert_success();

    assert_eq!(scenario.list_receipt_ids().await, json!([receipt_id]));
}

#[sqlx::test]
async fn deleting_the_space_deletes_the_receipts(pool: PgPool) {
    let scenario = Scenario::new(pool).await;
    scenario.group.create_receipt(scenario.entry_id).await;

    scenario.group.manager.delete("/me").await.assert_success();

    assert_eq!(scenario.count_stored_images().await, 0);
}

#[sqlx::test]
async fn export_all_lists_and_includes_the_photos_that_are_not_removed(pool: PgPool) {
    let scenario = Scenario::new(pool).await;
    let Scenario {
        group, entry_id, ..
    } = &scenario;
    let receipt_id = group.create_receipt(*entry_id).await;
    let removed_id = group.create_receipt(*entry_id).await;
    group
        .delete_receipt(*entry_id, removed_id)
        .await
        .assert_success();

    let archive = group.manager.download_file(&group.path("/export")).await;

    let file_name = format!("receipts/2027-03-15_{receipt_id}.jpg");
    assert_eq!(
        read_csv_column(&archive, "receipts.csv", "file_name"),
        [file_name.as_str()]
    );
    let mut archive = ZipArchive::new(Cursor::new(archive)).unwrap();
    let mut photo = Vec::new();
    archive
        .by_name(&file_name)
        .unwrap()
        .read_to_end(&mut photo)
        .unwrap();
    assert_eq!(photo, scenario.download_image("photoUrl").await);
}

#[sqlx::test]
async fn export_all_leaves_out_the_photos_of_another_space(pool: PgPool) {
    let Scenario {
        group, entry_id, ..
    } = Scenario::new(pool).await;
    let receipt_id = group.create_receipt(entry_id).await;

    let path = format!("/spaces/{}/export", group.manager.personal_space_id);
    let archive = group.manager.download_file(&path).await;

    // A zip stores file names uncompressed.
    assert!(!String::from_utf8_lossy(&archive).contains(&receipt_id.to_string()));
}
