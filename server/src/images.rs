//! Uploaded images. Only pixels are kept, so no location or camera metadata is stored.

use std::io::Cursor;

use axum::{
    body::Bytes,
    extract::{DefaultBodyLimit, FromRequest, Multipart, Request, multipart::MultipartError},
    http::{StatusCode, header::CONTENT_TYPE},
    response::{IntoResponse, Response},
};
use image::{
    DynamicImage, ImageDecoder, ImageReader, ImageResult, Limits, Rgba, RgbaImage,
    codecs::jpeg::JpegEncoder, imageops,
};
use utoipa::ToSchema;

use crate::{
    blocking::run_blocking,
    error::{ApiError, ApiResult},
};

/// The layer for a route that takes a [`PhotoUpload`].
pub const UPLOAD_BODY_LIMIT: DefaultBodyLimit = DefaultBodyLimit::max(8 * 1024 * 1024);
const MAX_SOURCE_SIDE_PIXELS: u32 = 8192;
const MAX_DECODED_BYTES: u64 = 64 * 1024 * 1024;
const JPEG_QUALITY: u8 = 82;

#[derive(ToSchema)]
pub struct PhotoUpload {
    /// A JPEG, PNG or WebP file of at most 8 MiB and 16 megapixels.
    #[schema(value_type = String, format = Binary)]
    photo: Bytes,
}

impl PhotoUpload {
    /// Returns the image upright, reduced to fit a square of `max_side_pixels`.
    pub async fn convert_to_jpeg(self, max_side_pixels: u32) -> ApiResult<Jpeg> {
        run_blocking(move || encode_jpeg(&decode_image(&self.photo, max_side_pixels)?))
            .await?
            .map_err(|_| ApiError::InvalidImage)
    }

    /// Returns the result of [`Self::convert_to_jpeg`] and a smaller copy, from one decoding.
    pub async fn convert_with_thumbnail(
        self,
        max_side_pixels: u32,
        thumbnail_side_pixels: u32,
    ) -> ApiResult<(Jpeg, Jpeg)> {
        let convert = move || -> ImageResult<_> {
            let image = decode_image(&self.photo, max_side_pixels)?;
            let photo = encode_jpeg(&image)?;
            Ok((
                photo,
                encode_jpeg(&reduce_image(image, thumbnail_side_pixels))?,
            ))
        };
        run_blocking(convert)
            .await?
            .map_err(|_| ApiError::InvalidImage)
    }
}

impl<S: Send + Sync> FromRequest<S> for PhotoUpload {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let mut multipart = Multipart::from_request(request, state)
            .await
            .map_err(ApiError::malformed_request)?;
        while let Some(field) = multipart.next_field().await? {
            if field.name() == Some("photo") {
                return Ok(Self {
                    photo: field.bytes().await?,
                });
            }
        }
        Err(ApiError::invalid_field("photo", "is required"))
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        if error.status() == StatusCode::PAYLOAD_TOO_LARGE {
            Self::BodyTooLarge
        } else {
            Self::malformed_request(error)
        }
    }
}

#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct Jpeg(pub Vec<u8>);

impl IntoResponse for Jpeg {
    fn into_response(self) -> Response {
        ([(CONTENT_TYPE, "image/jpeg")], self.0).into_response()
    }
}

fn decode_image(file: &[u8], max_side_pixels: u32) -> ImageResult<DynamicImage> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_SOURCE_SIDE_PIXELS);
    limits.max_image_height = Some(MAX_SOURCE_SIDE_PIXELS);
    limits.max_alloc = Some(MAX_DECODED_BYTES);
    let mut reader = ImageReader::new(Cursor::new(file)).with_guessed_format()?;
    reader.limits(limits.clone());
    let mut decoder = reader.into_decoder()?;
    // `from_decoder` allocates the output buffer without checking `max_alloc`.
    limits.reserve(decoder.total_bytes())?;
    let orientation = decoder.orientation()?;
    let mut image = reduce_image(DynamicImage::from_decoder(decoder)?, max_side_pixels);
    image.apply_orientation(orientation);
    Ok(image)
}

fn reduce_image(image: DynamicImage, max_side_pixels: u32) -> DynamicImage {
    if image.width().max(image.height()) > max_side_pixels {
        image.thumbnail(max_side_pixels, max_side_pixels)
    } else {
        image
    }
}

/// JPEG has no alpha channel, so the image is drawn on white.
fn encode_jpeg(image: &DynamicImage) -> ImageResult<Jpeg> {
    let mut canvas = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    imageops::overlay(&mut canvas, image, 0, 0);
    let mut file = Vec::new();
    JpegEncoder::new_with_quality(&mut file, JPEG_QUALITY).encode_image(&canvas)?;
    Ok(Jpeg(file))
}
