from crewmark.localization import LocalizedText

CODE_SUBJECT = LocalizedText(
    en="Your Crewmark sign-in code",
    lt="Jūsų „Crewmark“ prisijungimo kodas",
)
CODE_TEXT = LocalizedText(
    en=(
        "Your sign-in code is {code}\n\n"
        "Type it in the Crewmark app. It works once, for 10 minutes.\n\n"
        "If you didn't ask for it, you can ignore this email."
    ),
    lt=(
        "Jūsų prisijungimo kodas: {code}\n\n"
        "Įveskite jį „Crewmark“ programėlėje. Kodas vienkartinis ir galioja 10 minučių.\n\n"
        "Jei kodo neprašėte, nekreipkite dėmesio į šį laišką."
    ),
)
