from sqlalchemy import UniqueConstraint

from crewmark.orm import Base


def list_leading_columns(table):
    unique_constraints = [item for item in table.constraints if isinstance(item, UniqueConstraint)]
    return [key.columns[0].name for key in (table.primary_key, *table.indexes, *unique_constraints)]


def test_every_foreign_key_leads_an_index():
    unindexed_columns = [
        str(foreign_key.parent)
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.parent.name not in list_leading_columns(table)
    ]
    assert unindexed_columns == []
