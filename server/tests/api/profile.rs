use axum_test::TestResponse;
use image::{DynamicImage, GenericImageView, ImageEncoder, ImageFormat, codecs::jpeg::JpegEncoder};
use kaha_server::membership::Role;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{Client, ResponseExt, TestApp, receipts::build_transparent_png};

/// A TIFF header and one tag: Orientation = 6, a quarter turn clockwise.
const ROTATED_EXIF: &[u8] = b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0";

async fn upload_photo(user: &Client, file: Vec<u8>) -> TestResponse {
    user.put_photo("/me/photo", file).await
}

/// Returns the photo's URL.
async fn set_photo(user: &Client, file: Vec<u8>) -> String {
    upload_photo(user, file).await.assert_success()["photoUrl"]
        .as_str()
        .unwrap()
        .to_owned()
}

fn decode_jpeg(response: &TestResponse) -> DynamicImage {
    image::load_from_memory_with_format(response.as_bytes(), ImageFormat::Jpeg).unwrap()
}

#[sqlx::test]
async fn an_edit_changes_only_the_given_fields(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;

    ana.patch("/me", &json!({"language": "fil"}))
        .await
        .assert_success();

    assert_eq!(
        ana.get("/me").await.assert_success(),
        json!({
            "id": ana.user_id, "email": "ana@example.com", "nickname": "Ana",
            "photoUrl": null, "timeZone": "Asia/Manila", "language": "fil",
        })
    );
}

#[sqlx::test]
async fn a_nickname_is_trimmed_and_counted_in_code_points(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;
    let nickname = "😀".repeat(30);

    let user = ana
        .patch("/me", &json!({"nickname": format!(" {nickname} ")}))
        .await
        .assert_success();

    assert_eq!(user["nickname"], nickname);
}

#[sqlx::test]
async fn an_invalid_value_is_refused_at_its_field(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;
    let cases = [
        ("nickname", "   "),
        ("nickname", "A\0"),
        ("nickname", &"a".repeat(31)),
        ("timeZone", "Asia/Cebu"),
        ("language", "es"),
    ];

    for (field, value) in cases {
        ana.patch("/me", &json!({field: value}))
            .await
            .assert_invalid_field(field);
    }
}

#[sqlx::test]
async fn a_new_time_zone_applies_to_the_personal_space_and_to_no_group(pool: PgPool) {
    let maria = TestApp::new(pool).create_group().await.manager;

    maria
        .patch("/me", &json!({"timeZone": "Asia/Dubai"}))
        .await
        .assert_success();

    let spaces = maria.get("/spaces").await.assert_success();
    assert_eq!(spaces[0]["timeZone"], "Asia/Dubai");
    assert_eq!(spaces[1]["timeZone"], "Asia/Manila");
}

#[sqlx::test]
async fn time_zones_carry_their_current_offset(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;

    let zones: Vec<Value> = ana.get("/time-zones").await.json();

    assert!(zones.contains(&json!({"name": "Asia/Manila", "offsetMinutes": 480})));
    assert!(zones.contains(&json!({"name": "America/Los_Angeles", "offsetMinutes": -420})));
}

#[sqlx::test]
async fn a_photo_is_reduced_and_drawn_on_white(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;

    let photo_url = set_photo(&ana, build_transparent_png(768, 96)).await;

    let photo = decode_jpeg(&ana.get(&photo_url).await);
    assert_eq!(photo.dimensions(), (384, 48));
    assert_eq!(photo.get_pixel(0, 0).0, [255; 4]);
}

#[sqlx::test]
async fn a_photo_is_turned_upright_and_loses_its_metadata(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;
    let mut file = Vec::new();
    let mut encoder = JpegEncoder::new(&mut file);
    encoder.set_exif_metadata(ROTATED_EXIF.to_vec()).unwrap();
    DynamicImage::new_rgb8(40, 20)
        .write_with_encoder(encoder)
        .unwrap();

    let response = ana.get(&set_photo(&ana, file).await).await;

    assert_eq!(decode_jpeg(&response).dimensions(), (20, 40));
    assert!(!response.as_bytes().windows(4).any(|bytes| bytes == b"Exif"));
}

#[sqlx::test]
async fn a_file_that_is_not_a_usable_image_is_refused(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;
    let truncated_file = build_transparent_png(64, 64)[..50].to_vec();

    for file in [
        vec![],
        b"<svg/>".to_vec(),
        truncated_file,
        build_transparent_png(8193, 1),
        vec![0; 1 << 20],
    ] {
        upload_photo(&ana, file)
            .await
            .assert_problem(422, "invalid_image");
    }
}

#[sqlx::test]
async fn a_file_over_8_mib_is_refused(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;

    upload_photo(&ana, vec![0; 9 << 20])
        .await
        .assert_problem(413, "body_too_large");
}

#[sqlx::test]
async fn a_removed_photo_is_no_longer_served(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;
    let photo_url = set_photo(&ana, build_transparent_png(8, 8)).await;

    let user = ana.delete("/me/photo").await.assert_success();

    assert_eq!(user["photoUrl"], Value::Null);
    ana.get(&photo_url).await.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn a_photo_is_visible_only_within_a_shared_group(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let viewer = app.create_member(&group, "Vic", Role::View).await;
    let outsider = app.create_user("Olga").await;

    let photo_url = set_photo(&group.manager, build_transparent_png(8, 8)).await;

    viewer.get(&photo_url).await.assert_status_ok();
    outsider
        .get(&photo_url)
        .await
        .assert_problem(404, "not_found");
    app.server
        .get(&photo_url)
        .await
        .assert_problem(401, "unauthorized");
}
