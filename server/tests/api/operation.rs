use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp};

#[sqlx::test]
async fn an_unknown_route_is_a_problem(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;

    let response = group.manager.get(&group.path("/unknown")).await;

    response.assert_problem(404, "not_found");
}
