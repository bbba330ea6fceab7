//! The parts of the OpenAPI document that all routes share.

use utoipa::{
    OpenApi as _,
    openapi::{
        Content, KnownFormat, ObjectBuilder, OpenApi, Ref, RefOr, Required, ResponseBuilder,
        SchemaFormat, Type,
        path::{Operation, ParameterBuilder, ParameterIn},
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use crate::problem::{PROBLEM_CONTENT_TYPE, Problem};

#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Kaha API", description = "Peso records for a person and their groups."),
    components(schemas(Problem)),
    security(("bearer" = []))
)]
struct BaseDocument;

pub fn build_base_document() -> OpenApi {
    let mut document = BaseDocument::openapi();
    document.info.license = None;
    let bearer = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    let components = document.components.get_or_insert_default();
    components.add_security_scheme("bearer", bearer);
    document
}

/// Gives every operation the problem response and the path ids that it does not declare.
pub fn complete_operations(mut document: OpenApi) -> OpenApi {
    for (path, item) in &mut document.paths.paths {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            add_problem_response(operation);
            add_path_ids(operation, path);
        }
    }
    document
}

fn add_problem_response(operation: &mut Operation) {
    let content = Content::new(Some(Ref::from_schema_name("Problem")));
    let response = ResponseBuilder::new()
        .description("A refusal or a failure")
        .content(PROBLEM_CONTENT_TYPE, content)
        .build();
    let responses = &mut operation.responses.responses;
    for status_range in ["4XX", "5XX"] {
        responses.insert(status_range.to_owned(), response.clone().into());
    }
}

fn add_path_ids(operation: &mut Operation, path: &str) {
    let names = path
        .split('/')
        .filter_map(|segment| segment.strip_prefix('{')?.strip_suffix('}'));
    for (index, name) in names.enumerate() {
        let parameters = operation.parameters.get_or_insert_default();
        let is_declared = parameters
            .iter()
            .any(|parameter| matches!(parameter, RefOr::T(parameter) if parameter.name == name));
        if !is_declared {
            let schema = ObjectBuilder::new()
                .schema_type(Type::String)
                .format(Some(SchemaFormat::KnownFormat(KnownFormat::Uuid)));
            let parameter = ParameterBuilder::new()
                .name(name)
                .parameter_in(ParameterIn::Path)
                .required(Required::True)
                .schema(Some(schema));
            parameters.insert(index, RefOr::T(parameter.build()));
        }
    }
}
