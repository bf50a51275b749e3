"""The text of the exports."""

from crewmark.food_safety.check_outcomes import CheckOutcome
from crewmark.localization import LocalizedText
from crewmark.reports.schemas import ShiftPayStatus
from crewmark.tasks.models import CheckKind, SkipSource

BUSINESS = LocalizedText("Business", "Įmonė")
LOCATION = LocalizedText("Location", "Padalinys")
PERIOD = LocalizedText("Period", "Laikotarpis")
TIME_ZONE = LocalizedText("Time zone", "Laiko juosta")
MEMBER = LocalizedText("Member", "Darbuotojas")
BUSINESS_DAY = LocalizedText("Business day", "Darbo diena")
STATUS = LocalizedText("Status", "Būsena")
NOTES = LocalizedText("Notes", "Pastabos")
TOTAL = LocalizedText("Total", "Iš viso")
YES = LocalizedText("Yes", "Taip")
CREATED = LocalizedText("Created {time} by {name}", "Sukurta {time}, parengė {name}")
NO_RECORDS = LocalizedText("There are no records for this period.", "Šio laikotarpio įrašų nėra.")
CONTINUED = LocalizedText("{title} (continued)", "{title} (tęsinys)")
RECEIVED = LocalizedText("Received", "Gauta")

HOURS_TITLE = LocalizedText("Hours report", "Darbo laiko ataskaita")
HOURS_EXPLANATION = LocalizedText(
    "Hours are decimal: 7.50 is 7 h 30 min. A shift belongs to the business day of its clock-in. "
    "Hours awaiting review are totaled separately, and open and voided shifts are in no total. "
    "Totals are summed before rounding.",
    "Valandos rodomos dešimtaine trupmena: 7,50 yra 7 val. 30 min. "
    "Pamaina priskiriama darbo dienai, kurią "
    "prasidėjo. Peržiūros laukiančios valandos sumuojamos atskirai, o nebaigtos ir anuliuotos "
    "pamainos neįskaitomos. Apvalinama tik susumavus.",
)
CLOCK_IN = LocalizedText("Clock-in", "Pradžia")
CLOCK_OUT = LocalizedText("Clock-out", "Pabaiga")
HOURS = LocalizedText("Hours", "Valandos")
SECONDS = LocalizedText("Seconds", "Sekundės")
PERSON_ID = LocalizedText("Person ID", "Darbuotojo ID")
REVIEW_HOURS = LocalizedText("Hours awaiting review", "Peržiūros laukiančios valandos")
SHIFTS = LocalizedText("Shifts", "Pamainos")
PEOPLE = LocalizedText("People", "Darbuotojai")
MEMBER_TOTALS = LocalizedText("Totals by member", "Suvestinė pagal darbuotoją")
MANUAL = LocalizedText("Manual", "Įvesta ranka")
CORRECTED = LocalizedText("Corrected", "Pataisyta")
SHIFT_STATUSES = {
    ShiftPayStatus.COUNTED: LocalizedText("Counted", "Įskaityta"),
    ShiftPayStatus.AWAITING_REVIEW: LocalizedText("Awaiting review", "Laukia peržiūros"),
    ShiftPayStatus.OPEN: LocalizedText("Open", "Nebaigta"),
    ShiftPayStatus.VOIDED: LocalizedText("Voided", "Anuliuota"),
}

TASKS_TITLE = LocalizedText("Task report", "Užduočių ataskaita")
TASKS_EXPLANATION = LocalizedText(
    "Times are local. “Received” is shown when a completion reached the server more than "
    "10 minutes after it was made.",
    "Laikas vietinis. „Gauta“ rodoma, kai įrašas serverį pasiekė vėliau nei po 10 minučių.",
)
TASKS = LocalizedText("Tasks", "Užduotys")
TASK = LocalizedText("Task", "Užduotis")
DUE = LocalizedText("Due", "Terminas")
ASSIGNEE = LocalizedText("Assigned to", "Paskirta")
COMPLETED_BY = LocalizedText("Completed by", "Atliko")
COMPLETED_AT = LocalizedText("Completed at", "Atlikimo laikas")
CHECKLIST = LocalizedText("Checklist", "Kontrolinis sąrašas")
CHECKLIST_PROGRESS = LocalizedText(
    "Checklist: {checked} of {total}", "Žingsniai: {checked} iš {total}"
)
NOT_CHECKED = LocalizedText("not checked", "nepažymėta")
PHOTO = LocalizedText("Photo", "Nuotrauka")
PHOTO_ON_FILE = LocalizedText("Photo on file", "Pridėta nuotrauka")
SKIP_REASON = LocalizedText("Reason for skipping", "Praleidimo priežastis")
SKIP_SOURCES = {
    SkipSource.MANAGER: LocalizedText("{reason} ({name})", "{reason} ({name})"),
    SkipSource.CLOSED_DAY: LocalizedText(
        "Closed: {reason} ({name})", "Nedirbta: {reason} ({name})"
    ),
    SkipSource.SCHEDULE: LocalizedText("Schedule changed", "Pakeistas tvarkaraštis"),
}
TASK_OUTCOMES = {
    CheckOutcome.SIGNED: LocalizedText("Done on time", "Atlikta laiku"),
    CheckOutcome.LATE: LocalizedText("Done late", "Atlikta pavėluotai"),
    CheckOutcome.MISSED: LocalizedText("Overdue", "Vėluoja"),
    CheckOutcome.SKIPPED: LocalizedText("Skipped", "Praleista"),
    CheckOutcome.DUE: LocalizedText("Not due yet", "Terminas nesuėjo"),
}

COMPLIANCE_TITLE = LocalizedText("Food safety record", "Maisto saugos žurnalas")
COMPLIANCE_EXPLANATION = LocalizedText(
    "Readings are never edited or deleted, and each shows the limits then in force. One marked as "
    "a mistake is listed but not counted. “Received” is shown when a record reached the server "
    "more than 10 minutes after it was made.",
    "Matavimai nekeičiami ir netrinami; prie kiekvieno nurodytos tuo metu galiojusios ribos. "
    "Klaidingu pažymėtas matavimas rodomas, bet neskaičiuojamas. „Gauta“ rodoma, kai įrašas "
    "serverį pasiekė vėliau nei po 10 minučių.",
)
RECORD_TYPE = LocalizedText("Type", "Rūšis")
SUBJECT = LocalizedText("Unit or check", "Įranga arba patikra")
TIME = LocalizedText("Time", "Laikas")
RESULT = LocalizedText("Result", "Rezultatas")
RECORDED_BY = LocalizedText("Recorded by", "Įrašė")
TEMPERATURE = LocalizedText("Temperature", "Temperatūra")
TEMPERATURE_C = LocalizedText("Temperature °C", "Temperatūra °C")
TEMPERATURE_SECTION = LocalizedText("Temperatures: {name}", "Temperatūra: {name}")
CELSIUS = LocalizedText("°C", "°C")
MIN_C = LocalizedText("Min °C", "Min. °C")
MAX_C = LocalizedText("Max °C", "Maks. °C")
ACTION_NOTES = LocalizedText("Note or corrective action", "Pastaba arba korekcinis veiksmas")
PASS = LocalizedText("Pass", "Tinkama")
FAIL = LocalizedText("Fail", "Netinkama")
MISTAKEN_RESULT = LocalizedText("{result} (mistake)", "{result} (klaida)")
MISTAKE = LocalizedText(
    "Marked as a mistake by {name}, {time}: {reason}", "Klaidingu pažymėjo {name}, {time}: {reason}"
)
CORRECTION = LocalizedText("Correction", "Pataisa")
READINGS = LocalizedText("Temperature readings", "Temperatūros matavimai")
FAILED_READINGS = LocalizedText("Failed readings", "Netinkama temperatūra")
SIGNED_CHECKS = LocalizedText("Checks signed", "Atliktos patikros")
MISSED_CHECKS = LocalizedText("Checks missed", "Neatliktos patikros")
CHECK = LocalizedText("Check", "Patikra")
SIGNED_BY = LocalizedText("Signed by", "Patvirtino")
SIGN_OFFS = LocalizedText("Sign-offs and notes", "Žingsniai ir pastabos")
WITHDRAWN = LocalizedText("Withdrawn", "Atšaukta")
WITHDRAWAL = LocalizedText(
    "Sign-off withdrawn by {name}, {time}", "Patvirtinimą atšaukė {name}, {time}"
)
CHECK_KINDS = {
    CheckKind.CLEANING: LocalizedText("Cleaning", "Valymas"),
    CheckKind.SAFETY: LocalizedText("Safety", "Sauga"),
}
CHECK_OUTCOMES = {
    **TASK_OUTCOMES,
    CheckOutcome.SIGNED: LocalizedText("Signed", "Atlikta"),
    CheckOutcome.LATE: LocalizedText("Late", "Pavėluota"),
    CheckOutcome.MISSED: LocalizedText("Missed", "Neatlikta"),
}
