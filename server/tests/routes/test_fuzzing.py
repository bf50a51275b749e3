"""Replaces the values of each route's valid request with seeded, arbitrary ones."""

import json
from urllib.parse import quote

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.routes.request import OPENAPI, Access

EDGE_VALUES = [
    *(None, True, 0, -1, 2**31, 2**63, 10**30, 1e308, -0.0, [], {}, [None], [""]),
    *("", " ", "\0", "%", "_\\", "../..", "a" * 5000, "😀" * 300, "\u202e\n\r", "NaN", "1e999"),
    *("0001-01-01", "9999-12-31", "2000-01-01", "2199-12-31", "2027-02-30", "24:00", "23:59"),
    *("0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "1970-01-01T00:00:00Z"),
    *("8999-12-31T00:00:00Z", "2027-01-11T06:00:00", "00000000-0000-0000-0000-000000000000"),
]


def create_strategy(schema, known_ids):
    """Return values that fit `schema` loosely, so that many get past validation."""
    if "$ref" in schema:
        return create_strategy(get_component(schema), known_ids)
    if "anyOf" in schema:
        return st.one_of([create_strategy(option, known_ids) for option in schema["anyOf"]])
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    match schema.get("type"), schema.get("format"):
        case "object", _:
            fields = schema.get("properties", {})
            return st.fixed_dictionaries(
                {name: create_strategy(field, known_ids) for name, field in fields.items()}
            )
        case "array", _:
            return st.lists(create_strategy(schema["items"], known_ids), max_size=3)
        case "string", "date":
            return st.dates().map(str)
        case "string", "date-time":
            return st.datetimes().map(lambda instant: f"{instant.isoformat()}Z")
        case "string", _:
            return st.text() | st.sampled_from(known_ids)
        case "integer" | "number", _:
            return st.integers() | st.floats(allow_nan=False, allow_infinity=False)
        case _:
            return st.none() | st.booleans()


def get_component(schema):
    return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]


def list_fields(route):
    """Return `(part, name, schema)` for each of the route's inputs."""
    operation = OPENAPI["paths"][route.path][route.method.lower()]
    fields = [
        (item["in"], item["name"], item["schema"]) for item in operation.get("parameters", [])
    ]
    for content in operation.get("requestBody", {}).get("content", {}).values():
        # An optional body is `anyOf` its schema and null.
        body_schema = content["schema"].get("anyOf", [content["schema"]])[0]
        properties = get_component(body_schema)["properties"]
        fields += [("body", name, schema) for name, schema in properties.items() if name != "file"]
    return fields


def encode_value(route, part, value):
    if part == "body" and not route.file:
        return value
    text = value if isinstance(value, str) else json.dumps(value)
    return quote(text, safe="") if part == "path" else text


def test_no_input_causes_a_server_error(route, records):
    caller = records.staff if route.access == Access.AUTHOR else records.site.owner
    known_ids = [records.location_id, records.member_id, records.task_id, records.equipment_id]
    changes_strategy = st.lists(
        st.one_of(
            st.tuples(
                st.just(part),
                st.just(name),
                create_strategy(schema, known_ids) | st.sampled_from(EDGE_VALUES),
            )
            for part, name, schema in list_fields(route)
        ),
        max_size=2 if list_fields(route) else 0,
    )
    # Built first, since a request can delete what later records would need.
    route.build_parts(records)

    @settings(max_examples=40, suppress_health_check=list(HealthCheck))
    @given(changes_strategy)
    def check_request(changes):
        parts = route.build_parts(records)
        for part, name, value in changes:
            parts[part] = (parts[part] or {}) | {name: encode_value(route, part, value)}
        response = route.send(caller, parts)
        assert not response.is_server_error, response.text

    check_request()
