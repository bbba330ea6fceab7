//! The app's light theme, for print.

use super::canvas::{HexColor, TextStyle};

pub const BRAND: HexColor = 0x12105C;
pub const BRAND_SOFT: HexColor = 0xECEBFB;
pub const ON_BRAND: HexColor = 0xFFFFFF;
pub const ACCENT: HexColor = 0xC7FF70;
pub const BORDER: HexColor = 0xE6E6EF;
pub const POSITIVE: HexColor = 0x17713A;
const TEXT: HexColor = 0x14133A;
const TEXT_MUTED: HexColor = 0x5D5C7A;

pub const HEADING: TextStyle = TextStyle::bold(11.0, BRAND);
pub const BODY: TextStyle = TextStyle::regular(9.5, TEXT);
pub const BODY_BOLD: TextStyle = TextStyle::bold(9.5, TEXT);
pub const CAPTION: TextStyle = TextStyle::regular(8.0, TEXT_MUTED);

/// The distance between a table's edge and its text, in points.
pub const CELL_PADDING: f32 = 8.0;
pub const HEADER_HEIGHT: f32 = 22.0;
