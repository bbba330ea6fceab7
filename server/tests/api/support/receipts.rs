use std::io::Cursor;

use axum::http::Method;
use axum_test::{
    TestRequest,
    multipart::{MultipartForm, Part},
};
use image::{DynamicImage, ImageFormat};
use uuid::Uuid;

use super::{Client, ResponseExt, TestSpace};

pub fn build_transparent_png(width: u32, height: u32) -> Vec<u8> {
    let mut file = Cursor::new(Vec::new());
    DynamicImage::new_rgba8(width, height)
        .write_to(&mut file, ImageFormat::Png)
        .unwrap();
    file.into_inner()
}

impl Client {
    pub fn put_photo(&self, path: &str, file: Vec<u8>) -> TestRequest {
        let form = MultipartForm::new().add_part("photo", Part::bytes(file).file_name("photo"));
        self.request(Method::PUT, path).multipart(form)
    }
}

impl TestSpace {
    pub fn build_receipt_path(&self, entry_id: Uuid, receipt_id: Uuid) -> String {
        self.path(&format!("/entries/{entry_id}/receipts/{receipt_id}"))
    }

    pub fn put_receipt(&self, entry_id: Uuid, receipt_id: Uuid) -> TestRequest {
        let path = self.build_receipt_path(entry_id, receipt_id);
        self.manager.put_photo(&path, build_transparent_png(8, 8))
    }

    pub fn delete_receipt(&self, entry_id: Uuid, receipt_id: Uuid) -> TestRequest {
        self.manager
            .delete(&self.build_receipt_path(entry_id, receipt_id))
    }

    pub async fn create_receipt(&self, entry_id: Uuid) -> Uuid {
        let receipt_id = Uuid::new_v4();
        self.put_receipt(entry_id, receipt_id)
            .await
            .assert_success();
        receipt_id
    }
}
