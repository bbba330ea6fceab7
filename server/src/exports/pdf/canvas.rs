//! A4 pages with a vertical cursor. Positions are points from the top left corner.

use printpdf::{
    Color, FontId, Op, PaintMode, PdfDocument, PdfFontHandle, PdfPage, PdfSaveOptions, Point, Pt,
    Rect, Rgb, TextItem,
};

use super::typeface::{BOLD, REGULAR, Typeface};

pub const PAGE_WIDTH: f32 = 595.28;
const PAGE_HEIGHT: f32 = 841.89;
pub const MARGIN: f32 = 42.0;
pub const CONTENT_WIDTH: f32 = PAGE_WIDTH - 2.0 * MARGIN;
const CONTENT_BOTTOM: f32 = PAGE_HEIGHT - 56.0;
const FOOTER_BASELINE: f32 = PAGE_HEIGHT - 30.0;

/// A color as `0xRRGGBB`.
pub type HexColor = u32;

#[derive(Clone, Copy)]
pub struct TextStyle {
    pub size: f32,
    pub is_bold: bool,
    pub color: HexColor,
}

impl TextStyle {
    pub const fn regular(size: f32, color: HexColor) -> Self {
        Self {
            size,
            is_bold: false,
            color,
        }
    }

    pub const fn bold(size: f32, color: HexColor) -> Self {
        Self {
            size,
            is_bold: true,
            color,
        }
    }

    pub fn shrink_to_fit(self, text: &str, max_width: f32) -> Self {
        let printable = self.typeface().replace_missing_glyphs(text);
        let width = self.typeface().measure_width_pt(&printable, self.size);
        Self {
            size: self.size * (max_width / width).min(1.0),
            ..self
        }
    }

    pub fn typeface(self) -> &'static Typeface {
        if self.is_bold { &BOLD } else { &REGULAR }
    }
}

pub struct Canvas {
    document: PdfDocument,
    regular_font_id: FontId,
    bold_font_id: FontId,
    pages: Vec<Vec<Op>>,
    page_index: usize,
    /// The top of the unused part of the current page.
    pub cursor_y: f32,
}

impl Canvas {
    pub fn new(title: &str) -> Self {
        let mut document = PdfDocument::new(title);
        Self {
            regular_font_id: document.add_font(&REGULAR.font),
            bold_font_id: document.add_font(&BOLD.font),
            document,
            pages: vec![Vec::new()],
            page_index: 0,
            cursor_y: MARGIN,
        }
    }

    pub fn has_room(&self, height: f32) -> bool {
        self.cursor_y + height <= CONTENT_BOTTOM
    }

    pub fn start_page(&mut self) {
        self.pages.push(Vec::new());
        self.page_index += 1;
        self.cursor_y = MARGIN;
    }

    pub fn fill_rectangle(
        &mut self,
        left: f32,
        top: f32,
        width: f32,
        height: f32,
        color: HexColor,
    ) {
        let bottom = PAGE_HEIGHT - top - height;
        let rectangle = Rect {
            mode: Some(PaintMode::Fill),
            ..Rect::from_xywh(Pt(left), Pt(bottom), Pt(width), Pt(height))
        };
        self.pages[self.page_index]
            .extend([build_fill_color(color), Op::DrawRectangle { rectangle }]);
    }

    /// Draws a thin line across the content at the cursor.
    pub fn draw_rule(&mut self, color: HexColor) {
        self.fill_rectangle(MARGIN, self.cursor_y, CONTENT_WIDTH, 0.5, color);
    }

    pub fn draw_text(&mut self, text: &str, left: f32, baseline: f32, style: TextStyle) {
        if text.is_empty() {
            return;
        }
        let font_id = if style.is_bold {
            &self.bold_font_id
        } else {
            &self.regular_font_id
        };
        let position = Point {
            x: Pt(left),
            y: Pt(PAGE_HEIGHT - baseline),
        };
        let printable = style.typeface().replace_missing_glyphs(text);
        self.pages[self.page_index].extend([
            Op::StartTextSection,
            build_fill_color(style.color),
            Op::SetFont {
                font: PdfFontHandle::External(font_id.clone()),
                size: Pt(style.size),
            },
            Op::SetTextCursor { pos: position },
            Op::ShowText {
                items: vec![TextItem::Text(printable)],
            },
            Op::EndTextSection,
        ]);
    }

    pub fn draw_text_right_aligned(
        &mut self,
        text: &str,
        right: f32,
        baseline: f32,
        style: TextStyle,
    ) {
        let width = style.typeface().measure_width_pt(text, style.size);
        self.draw_text(text, right - width, baseline, style);
    }

    /// Draws `footer` and the page number on every page, and returns the file.
    pub fn finish(mut self, footer: &str, style: TextStyle) -> Vec<u8> {
        let page_count = self.pages.len();
        for page_index in 0..page_count {
            self.page_index = page_index;
            self.draw_text(footer, MARGIN, FOOTER_BASELINE, style);
            let page_number = format!("{} / {page_count}", page_index + 1);
            self.draw_text_right_aligned(&page_number, PAGE_WIDTH - MARGIN, FOOTER_BASELINE, style);
        }
        let pages = self
            .pages
            .into_iter()
            .map(|operations| {
                PdfPage::new(Pt(PAGE_WIDTH).into(), Pt(PAGE_HEIGHT).into(), operations)
            })
            .collect();
        self.document
            .with_pages(pages)
            .save(&PdfSaveOptions::default(), &mut Vec::new())
    }
}

fn build_fill_color(color: HexColor) -> Op {
    let [_, red, green, blue] = color
        .to_be_bytes()
        .map(|channel| f32::from(channel) / 255.0);
    Op::SetFillColor {
        col: Color::Rgb(Rgb::new(red, green, blue, None)),
    }
}
