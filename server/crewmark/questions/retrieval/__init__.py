"""Finds the procedure that answers a question. Pure: no database, clock or network."""
