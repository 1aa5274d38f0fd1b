use axum::body::{Bytes, to_bytes};
use axum::http::{HeaderMap, StatusCode};
use axum::response::Response;
use serde_json::{Value, json};

#[derive(Debug)]
pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestResponse {
    pub(super) async fn read(response: Response) -> Self {
        let (parts, body) = response.into_parts();
        Self {
            status: parts.status,
            headers: parts.headers,
            body: to_bytes(body, usize::MAX).await.unwrap(),
        }
    }

    #[track_caller]
    pub fn parse_json(&self) -> Value {
        serde_json::from_slice(&self.body).expect("response body is JSON")
    }

    #[track_caller]
    pub fn assert_status(&self, expected_status: u16) -> &Self {
        assert_eq!(self.status, expected_status, "body: {:?}", self.body);
        self
    }

    /// Asserts the status and returns the JSON body.
    #[track_caller]
    pub fn expect_json(&self, expected_status: u16) -> Value {
        self.assert_status(expected_status).parse_json()
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.expect_json(expected_status)["code"], expected_code);
    }

    #[track_caller]
    pub fn assert_rate_limited(&self, expected_name: &str, expected_value: u64) {
        self.assert_error(429, "rate_limited");
        assert_eq!(
            self.parse_json()["limit"],
            json!({ "name": expected_name, "value": expected_value })
        );
    }

    /// Asserts that `field_name` is the only invalid field.
    #[track_caller]
    pub fn assert_field_error(&self, field_name: &str, expected_code: &str) {
        self.assert_error(422, "validation_failed");
        assert_eq!(
            self.parse_json()["fields"],
            json!({ field_name: expected_code })
        );
    }
}

/// For responses to concurrent requests, whose order is arbitrary.
pub fn count_responses(responses: &[TestResponse], status: u16) -> usize {
    let matches = responses
        .iter()
        .filter(|response| response.status == status);
    matches.count()
}
