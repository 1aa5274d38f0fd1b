use axum::Router;
use axum::body::Body;
use axum::http::{Method, Request, header, request};
use futures_util::future::BoxFuture;
use serde::Serialize;
use tower::ServiceExt;

use super::{TestResponse, TestUser};

const MULTIPART_BOUNDARY: &str = "pinproof-test-boundary";

/// A request to the router. Awaiting it sends it.
#[must_use]
pub struct TestRequest {
    router: Router,
    builder: request::Builder,
    body: Body,
}

impl TestRequest {
    pub(super) fn new(router: Router, method: Method, path: &str) -> Self {
        Self {
            router,
            builder: Request::builder().method(method).uri(path),
            body: Body::empty(),
        }
    }

    /// Adds the user's access token and, if they have one, their organization.
    pub fn with_user(self, user: &TestUser) -> Self {
        let request = self.with_access_token(&user.access_token);
        match user.org_id {
            Some(org_id) => request.with_header("X-Org-Id", org_id),
            None => request,
        }
    }

    pub fn with_access_token(self, access_token: &str) -> Self {
        self.with_header(
            header::AUTHORIZATION.as_str(),
            format!("Bearer {access_token}"),
        )
    }

    pub fn with_header(mut self, name: &str, value: impl ToString) -> Self {
        self.builder = self.builder.header(name, value.to_string());
        self
    }

    pub fn with_body(mut self, content_type: &str, body: impl Into<Body>) -> Self {
        self.body = body.into();
        self.with_header(header::CONTENT_TYPE.as_str(), content_type)
    }

    pub fn with_json(self, value: impl Serialize) -> Self {
        self.with_body("application/json", serde_json::to_vec(&value).unwrap())
    }

    /// Sends `bytes` as the multipart field `file`.
    pub fn with_file(self, bytes: &[u8]) -> Self {
        let prefix = format!(
            "--{MULTIPART_BOUNDARY}\r\n\
             Content-Disposition: form-data; name=\"file\"; filename=\"upload\"\r\n\r\n"
        );
        let suffix = format!("\r\n--{MULTIPART_BOUNDARY}--\r\n");
        self.with_body(
            &format!("multipart/form-data; boundary={MULTIPART_BOUNDARY}"),
            [prefix.as_bytes(), bytes, suffix.as_bytes()].concat(),
        )
    }
}

impl IntoFuture for TestRequest {
    type Output = TestResponse;
    type IntoFuture = BoxFuture<'static, TestResponse>;

    fn into_future(self) -> Self::IntoFuture {
        Box::pin(async move {
            let request = self.builder.body(self.body).unwrap();
            TestResponse::read(self.router.oneshot(request).await.unwrap()).await
        })
    }
}
