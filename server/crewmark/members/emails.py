from crewmark.localization import LocalizedText

INVITE_SUBJECT = LocalizedText(
    en="Join {business} on Crewmark",
    lt="Prisijunkite prie „{business}“ komandos programėlėje „Crewmark“",
)
INVITE_TEXT = LocalizedText(
    en=(
        "{inviter} has invited you to the team at {business}, {location}.\n\n"
        "Your invite code is {code}\n\n"
        "Open the Crewmark app, sign in as {email} and enter the code. "
        "Or open this link on your phone: crewmark://join/{code}\n\n"
        "The code works once, for 7 days, and only with this email address."
    ),
    lt=(
        "{inviter} kviečia jus į įmonės „{business}“ padalinio „{location}“ komandą.\n\n"
        "Jūsų kvietimo kodas: {code}\n\n"
        "Atidarykite „Crewmark“ programėlę, prisijunkite adresu {email} ir įveskite kodą. "
        "Arba telefone atidarykite šią nuorodą: crewmark://join/{code}\n\n"
        "Kodas vienkartinis, galioja 7 dienas ir tinka tik su šiuo el. pašto adresu."
    ),
)
