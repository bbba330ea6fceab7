use super::{ADD, Expectations, Fixture, VIEW};

pub const EXPECTATIONS: Expectations = &[
    ("get_receipt_photo", VIEW),
    ("get_receipt_thumbnail", VIEW),
    ("add_receipt", ADD),
    ("remove_receipt", ADD),
];

pub async fn create_records(fixture: &mut Fixture) {
    let entry_id = fixture.get_parameter("entryId").parse().unwrap();
    let receipt_id = fixture.group.create_receipt(entry_id).await;
    fixture.set_parameter("receiptId", receipt_id);
}
