//! Measures and wraps text in the embedded fonts; printpdf does neither.

use std::sync::LazyLock;

use printpdf::ParsedFont;

pub static REGULAR: LazyLock<Typeface> =
    LazyLock::new(|| Typeface::parse(include_bytes!("../../../assets/fonts/Roboto-Regular.ttf")));
pub static BOLD: LazyLock<Typeface> =
    LazyLock::new(|| Typeface::parse(include_bytes!("../../../assets/fonts/Roboto-Bold.ttf")));

pub struct Typeface {
    pub font: ParsedFont,
}

impl Typeface {
    fn parse(bytes: &[u8]) -> Self {
        let font = ParsedFont::from_bytes(bytes, 0, &mut Vec::new())
            .expect("the embedded font is a valid TrueType file");
        Self { font }
    }

    /// Replaces each run of characters that the font lacks, such as an emoji sequence, with one
    /// `?`, and whitespace with a space. printpdf would draw an empty box for them.
    pub fn replace_missing_glyphs(&self, text: &str) -> String {
        let mut printable = String::with_capacity(text.len());
        let mut is_in_missing_run = false;
        for character in text.chars() {
            let character = if character.is_whitespace() {
                ' '
            } else {
                character
            };
            let is_missing = self.find_glyph(character).is_none();
            if !is_missing {
                printable.push(character);
            } else if !is_in_missing_run {
                printable.push('?');
            }
            is_in_missing_run = is_missing;
        }
        printable
    }

    pub fn measure_width_pt(&self, text: &str, size_pt: f32) -> f32 {
        let width_units: f32 = text
            .chars()
            .filter_map(|character| self.font.get_glyph_width(self.find_glyph(character)?))
            .map(f32::from)
            .sum();
        width_units * size_pt / f32::from(self.font.units_per_em)
    }

    /// Breaks `text` at spaces, and inside a word that is wider than `max_width_pt`.
    pub fn wrap_text(&self, text: &str, size_pt: f32, max_width_pt: f32) -> Vec<String> {
        let mut lines = Vec::new();
        let mut line = String::new();
        for character in self.replace_missing_glyphs(text).chars() {
            line.push(character);
            if self.measure_width_pt(line.trim_end(), size_pt) > max_width_pt {
                let break_index = match line.rfind(' ') {
                    Some(space_index) => space_index + 1,
                    None => line.len() - character.len_utf8(),
                };
                let remainder = line.split_off(break_index);
                lines.push(line.trim_end().to_owned());
                line = remainder;
            }
        }
        lines.push(line);
        lines
    }

    fn find_glyph(&self, character: char) -> Option<u16> {
        self.font.lookup_glyph_index(character.into())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_peso_sign_and_accents_are_printable() {
        assert_eq!(
            REGULAR.replace_missing_glyphs("Peña −₱1,000.00"),
            "Peña −₱1,000.00"
        );
    }

    #[test]
    fn an_emoji_sequence_becomes_one_question_mark() {
        assert_eq!(REGULAR.replace_missing_glyphs("Handa 👨‍👩‍👧 ok"), "Handa ? ok");
    }

    #[test]
    fn text_wraps_at_spaces() {
        assert_eq!(
            REGULAR.wrap_text("rice and fish", 10.0, 45.0),
            ["rice and", "fish"]
        );
    }

    #[test]
    fn a_word_wider_than_the_line_is_broken() {
        assert_eq!(
            REGULAR.wrap_text("0000000", 10.0, 20.0),
            ["000", "000", "0"]
        );
    }
}
