use super::{code::SignInCode, code_limits::CODE_LIFETIME};
use crate::{mail::Email, text::EmailAddress, users::Language};

pub fn build_code_email(to: EmailAddress, code: &SignInCode, language: Language) -> Email {
    let code = code.as_str();
    let minutes = CODE_LIFETIME.num_minutes();
    let (subject, instruction, notice) = match language {
        Language::En => (
            format!("{code} is your Kaha code"),
            format!("Enter this code in Kaha to sign in. It works for {minutes} minutes."),
            "Never share this code. If you did not ask for it, you can ignore this email.",
        ),
        Language::Fil => (
            format!("{code} ang code mo sa Kaha"),
            format!(
                "Ilagay ang code na ito sa Kaha para makapag-sign in. Gagana ito nang {minutes} minuto."
            ),
            "Huwag ibigay ang code na ito kahit kanino. Kung hindi ikaw ang humingi, balewalain ang email na ito.",
        ),
    };
    Email {
        to,
        subject,
        text: format!("{instruction}\n\n{code}\n\n{notice}\n"),
        html: format!(
            include_str!("code_email.html"),
            instruction = instruction,
            code = code,
            notice = notice,
        ),
    }
}
