"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_attempts",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_attempts")),
    )
    with op.batch_alter_table("rate_limit_attempts", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_rate_limit_attempts_key_expires_at"), ["key", "expires_at"], unique=False
        )

    op.create_table(
        "sign_in_challenges",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(), nullable=True),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_challenges")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("auth_id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("muted_notification_kinds", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    with op.batch_alter_table("auth_sessions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_auth_sessions_expires_at"), ["expires_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_auth_sessions_user_id"), ["user_id"], unique=False)

    op.create_table(
        "businesses",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Text(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "paid", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("staff_limit", sa.Integer(), nullable=False),
        sa.Column("enabled_modules", sa.JSON(), nullable=False),
        sa.Column("created_by_user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_businesses_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
    )
    with op.batch_alter_table("businesses", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_businesses_owner_id"), ["owner_id"], unique=False)

    op.create_table(
        "devices",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("session_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_devices")),
        sa.UniqueConstraint("session_id", name=op.f("uq_devices_session_id")),
    )
    op.create_table(
        "locations",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("business_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("day_start_hour", sa.Integer(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("translate_to", sa.JSON(), nullable=False),
        sa.Column("created_by_user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_locations_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_locations")),
    )
    with op.batch_alter_table("locations", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_locations_business_id"), ["business_id"], unique=False)

    op.create_table(
        "cached_translations",
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("source_hash", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_cached_translations_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "location_id", "language", "source_hash", name=op.f("pk_cached_translations")
        ),
    )
    with op.batch_alter_table("cached_translations", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_cached_translations_created_at"), ["created_at"], unique=False
        )

    op.create_table(
        "checklists",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("items", sa.Text(), nullable=False),
        sa.Column("created_by_user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_checklists_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklists")),
    )
    with op.batch_alter_table("checklists", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_checklists_location_id"), ["location_id"], unique=False
        )

    op.create_table(
        "memberships",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=True),
        sa.Column("person_id", sa.Text(), nullable=True),
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "person", "robot", "equipment", name="memberkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "manager", "staff", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("role_tags", sa.JSON(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("min_c", sa.Double(), nullable=True),
        sa.Column("max_c", sa.Double(), nullable=True),
        sa.Column("deactivated_at", sa.DateTime(), nullable=True),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("created_by_user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_memberships_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint(
            "user_id", "location_id", name=op.f("uq_memberships_user_id_location_id")
        ),
    )
    with op.batch_alter_table("memberships", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_memberships_location_id"), ["location_id"], unique=False
        )

    op.create_table(
        "closed_days",
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column("business_day", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("closed_by", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["closed_by"],
            ["memberships.id"],
            name=op.f("fk_closed_days_closed_by"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_closed_days_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("location_id", "business_day", name=op.f("pk_closed_days")),
    )
    with op.batch_alter_table("closed_days", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_closed_days_closed_by"), ["closed_by"], unique=False)

    op.create_table(
        "invites",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column("inviter_id", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "manager", "staff", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("role_tags", sa.JSON(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("email_sent", sa.Boolean(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "accepted", "revoked", name="invitestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("accepted_by_id", sa.Text(), nullable=True),
        sa.Column("created_by_user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["accepted_by_id"],
            ["memberships.id"],
            name=op.f("fk_invites_accepted_by_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["inviter_id"],
            ["memberships.id"],
            name=op.f("fk_invites_inviter_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_invites_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invites_code_hash")),
    )
    with op.batch_alter_table("invites", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_invites_accepted_by_id"), ["accepted_by_id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_invites_expires_at"), ["expires_at"], unique=False)
        batch_op.create_index(batch_op.f("ix_invites_inviter_id"), ["inviter_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_invites_location_id_status_expires_at"),
            ["location_id", "status", "expires_at"],
            unique=False,
        )

    op.create_table(
        "media",
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "photo", "recording", "document", name="mediakind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Text(), nullable=True),
        sa.Column("uploader_id", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_media_location_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["memberships.id"],
            name=op.f("fk_media_uploader_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("path", name=op.f("pk_media")),
    )
    with op.batch_alter_table("media", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_media_expires_at"), ["expires_at"], unique=False)
        batch_op.create_index(batch_op.f("ix_media_location_id"), ["location_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_media_uploader_id"), ["uploader_id"], unique=False)

    op.create_table(
        "procedure_imports",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "text", "voice", "document", name="proceduresource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("media_path", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "processing", "done", "failed", name="importstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("deadline_at", sa.DateTime(), nullable=False),
        sa.Column("created_by_user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_procedure_imports_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["memberships.id"],
            name=op.f("fk_procedure_imports_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_procedure_imports")),
    )
    with op.batch_alter_table("procedure_imports", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_procedure_imports_deadline_at"), ["deadline_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_procedure_imports_location_id"), ["location_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_procedure_imports_member_id"), ["member_id"], unique=False
        )

    op.create_table(
        "procedures",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "text", "voice", "document", name="proceduresource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("draft", "published", name="procedurestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("recording_path", sa.Text(), nullable=True),
        sa.Column(
            "transcription_outcome",
            sa.Enum(
                "transcribed",
                "noEngine",
                "noSpeech",
                "failed",
                name="transcriptionoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("updated_by", sa.Text(), nullable=False),
        sa.Column("created_by_user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("body_markdown", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_procedures_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["updated_by"],
            ["memberships.id"],
            name=op.f("fk_procedures_updated_by"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_procedures")),
    )
    with op.batch_alter_table("procedures", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_procedures_location_id_updated_at_id"),
            ["location_id", "updated_at", "id"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_procedures_updated_by"), ["updated_by"], unique=False)

    op.create_table(
        "shifts",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("membership_id", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column("business_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("business_day", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "closed", "autoClosed", name="shiftstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("clock_in_at", sa.DateTime(), nullable=False),
        sa.Column("clock_in_lat", sa.Double(), nullable=True),
        sa.Column("clock_in_lng", sa.Double(), nullable=True),
        sa.Column("clock_in_accuracy_m", sa.Double(), nullable=True),
        sa.Column("clock_in_distance_m", sa.Double(), nullable=True),
        sa.Column("clock_out_at", sa.DateTime(), nullable=True),
        sa.Column("clock_out_lat", sa.Double(), nullable=True),
        sa.Column("clock_out_lng", sa.Double(), nullable=True),
        sa.Column("clock_out_accuracy_m", sa.Double(), nullable=True),
        sa.Column("clock_out_distance_m", sa.Double(), nullable=True),
        sa.Column("manual", sa.Boolean(), nullable=False),
        sa.Column("corrected", sa.Boolean(), nullable=False),
        sa.Column("voided", sa.Boolean(), nullable=False),
        sa.Column("flags", sa.JSON(), nullable=False),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.Column("member_note", sa.Text(), nullable=True),
        sa.Column("created_by_user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_shifts_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_shifts_membership_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    with op.batch_alter_table("shifts", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_shifts_business_id_clock_in_at"),
            ["business_id", "clock_in_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_shifts_location_id_business_day"),
            ["location_id", "business_day"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_shifts_location_id_needs_review_clock_in_at"),
            ["location_id", "needs_review", "clock_in_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_shifts_membership_id_business_day"),
            ["membership_id", "business_day"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_shifts_status_location_id_clock_in_at"),
            ["status", "location_id", "clock_in_at"],
            unique=False,
        )
        batch_op.create_index(
            "uq_shifts_open",
            ["business_id", "user_id"],
            unique=True,
            sqlite_where=sa.text("status = 'open'"),
            postgresql_where=sa.text("status = 'open'"),
        )

    op.create_table(
        "task_templates",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("checklist_id", sa.Text(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("due_time", sa.Time(), nullable=False),
        sa.Column("weekdays", sa.JSON(), nullable=False),
        sa.Column("month_day", sa.Integer(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("generated_through", sa.Date(), nullable=True),
        sa.Column("next_generation_at", sa.DateTime(), nullable=True),
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Text(), nullable=True),
        sa.Column("assignee_role_tag", sa.Text(), nullable=True),
        sa.Column("assignee_role_key", sa.Text(), nullable=True),
        sa.Column("photo_required", sa.Boolean(), nullable=False),
        sa.Column(
            "check_kind",
            sa.Enum("cleaning", "safety", name="checkkind", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "recurrence_type",
            sa.Enum(
                "none",
                "daily",
                "weekly",
                "monthly",
                name="recurrencetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("creator_id", sa.Text(), nullable=False),
        sa.Column("created_by_user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"],
            ["memberships.id"],
            name=op.f("fk_task_templates_assignee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["checklist_id"],
            ["checklists.id"],
            name=op.f("fk_task_templates_checklist_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"],
            ["memberships.id"],
            name=op.f("fk_task_templates_creator_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_task_templates_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_templates")),
    )
    with op.batch_alter_table("task_templates", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_task_templates_assignee_id"), ["assignee_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_task_templates_checklist_id"), ["checklist_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_task_templates_creator_id"), ["creator_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_task_templates_location_id_created_at"),
            ["location_id", "created_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_task_templates_next_generation_at"), ["next_generation_at"], unique=False
        )

    op.create_table(
        "temp_logs",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column("equipment_id", sa.Text(), nullable=False),
        sa.Column("business_day", sa.Date(), nullable=False),
        sa.Column("value_c", sa.Double(), nullable=False),
        sa.Column("min_c", sa.Double(), nullable=False),
        sa.Column("max_c", sa.Double(), nullable=False),
        sa.Column("passed", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("logged_by", sa.Text(), nullable=False),
        sa.Column("logged_at", sa.DateTime(), nullable=False),
        sa.Column("mistake_reason", sa.Text(), nullable=True),
        sa.Column("mistake_marked_by", sa.Text(), nullable=True),
        sa.Column("mistake_marked_at", sa.DateTime(), nullable=True),
        sa.Column("created_by_user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["equipment_id"],
            ["memberships.id"],
            name=op.f("fk_temp_logs_equipment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_temp_logs_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["logged_by"],
            ["memberships.id"],
            name=op.f("fk_temp_logs_logged_by"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["mistake_marked_by"],
            ["memberships.id"],
            name=op.f("fk_temp_logs_mistake_marked_by"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_temp_logs")),
    )
    with op.batch_alter_table("temp_logs", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_temp_logs_equipment_id_logged_at"),
            ["equipment_id", "logged_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_temp_logs_location_id_business_day"),
            ["location_id", "business_day"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_temp_logs_logged_by"), ["logged_by"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_temp_logs_mistake_marked_by"), ["mistake_marked_by"], unique=False
        )

    op.create_table(
        "procedure_versions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("procedure_id", sa.Text(), nullable=False),
        sa.Column("source_revision", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("updated_by", sa.Text(), nullable=False),
        sa.Column("body_markdown", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["procedure_id"],
            ["procedures.id"],
            name=op.f("fk_procedure_versions_procedure_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["updated_by"],
            ["memberships.id"],
            name=op.f("fk_procedure_versions_updated_by"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_procedure_versions")),
        sa.UniqueConstraint(
            "procedure_id", "language", name=op.f("uq_procedure_versions_procedure_id_language")
        ),
    )
    with op.batch_alter_table("procedure_versions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_procedure_versions_updated_by"), ["updated_by"], unique=False
        )

    op.create_table(
        "questions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column("asker_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "answered",
                "escalated",
                "resolved",
                name="questionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("quotation", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("related_procedure_ids", sa.JSON(), nullable=False),
        sa.Column("assigned_manager_id", sa.Text(), nullable=True),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.Column("replied_by", sa.Text(), nullable=True),
        sa.Column("replied_at", sa.DateTime(), nullable=True),
        sa.Column("saved_procedure_id", sa.Text(), nullable=True),
        sa.Column("created_by_user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["asker_id"], ["memberships.id"], name=op.f("fk_questions_asker_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["assigned_manager_id"],
            ["memberships.id"],
            name=op.f("fk_questions_assigned_manager_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_questions_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["replied_by"],
            ["memberships.id"],
            name=op.f("fk_questions_replied_by"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["saved_procedure_id"],
            ["procedures.id"],
            name=op.f("fk_questions_saved_procedure_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
    )
    with op.batch_alter_table("questions", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_questions_asker_id"), ["asker_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_questions_asker_id_created_at"), ["asker_id", "created_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_questions_assigned_manager_id"), ["assigned_manager_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_questions_location_id_status_created_at"),
            ["location_id", "status", "created_at"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_questions_replied_by"), ["replied_by"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_questions_saved_procedure_id"), ["saved_procedure_id"], unique=False
        )

    op.create_table(
        "shift_events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("shift_id", sa.Text(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "added",
                "corrected",
                "clockedOut",
                "voided",
                "approved",
                name="shifteventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("editor_name", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("previous_clock_in_at", sa.DateTime(), nullable=True),
        sa.Column("previous_clock_out_at", sa.DateTime(), nullable=True),
        sa.Column("clock_in_at", sa.DateTime(), nullable=False),
        sa.Column("clock_out_at", sa.DateTime(), nullable=True),
        sa.Column("created_by_user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_shift_events_shift_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_events")),
    )
    with op.batch_alter_table("shift_events", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_shift_events_shift_id_sequence_number"),
            ["shift_id", "sequence_number"],
            unique=True,
        )

    op.create_table(
        "task_instances",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("template_id", sa.Text(), nullable=False),
        sa.Column("business_day", sa.Date(), nullable=False),
        sa.Column("due_at", sa.DateTime(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "done",
                "overdue",
                "skipped",
                name="taskstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("checklist_items", sa.Text(), nullable=False),
        sa.Column("photo_path", sa.Text(), nullable=True),
        sa.Column("photo_added_by", sa.Text(), nullable=True),
        sa.Column("photo_added_at", sa.DateTime(), nullable=True),
        sa.Column("completed_by", sa.Text(), nullable=True),
        sa.Column("completed_on_behalf_of", sa.Text(), nullable=True),
        sa.Column("completed_at", sa.DateTime(), nullable=True),
        sa.Column("received_at", sa.DateTime(), nullable=True),
        sa.Column(
            "skip_source",
            sa.Enum(
                "manager", "closedDay", "schedule", name="skipsource", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("skip_reason", sa.Text(), nullable=True),
        sa.Column("skipped_by", sa.Text(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Text(), nullable=True),
        sa.Column("assignee_role_tag", sa.Text(), nullable=True),
        sa.Column("assignee_role_key", sa.Text(), nullable=True),
        sa.Column("photo_required", sa.Boolean(), nullable=False),
        sa.Column(
            "check_kind",
            sa.Enum("cleaning", "safety", name="checkkind", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "recurrence_type",
            sa.Enum(
                "none",
                "daily",
                "weekly",
                "monthly",
                name="recurrencetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("creator_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"],
            ["memberships.id"],
            name=op.f("fk_task_instances_assignee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["completed_by"],
            ["memberships.id"],
            name=op.f("fk_task_instances_completed_by"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["completed_on_behalf_of"],
            ["memberships.id"],
            name=op.f("fk_task_instances_completed_on_behalf_of"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"],
            ["memberships.id"],
            name=op.f("fk_task_instances_creator_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_task_instances_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["photo_added_by"],
            ["memberships.id"],
            name=op.f("fk_task_instances_photo_added_by"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["skipped_by"],
            ["memberships.id"],
            name=op.f("fk_task_instances_skipped_by"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["task_templates.id"],
            name=op.f("fk_task_instances_template_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_instances")),
        sa.UniqueConstraint(
            "template_id", "business_day", name=op.f("uq_task_instances_template_id_business_day")
        ),
    )
    with op.batch_alter_table("task_instances", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_task_instances_assignee_id"), ["assignee_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_task_instances_completed_by"), ["completed_by"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_task_instances_completed_on_behalf_of"),
            ["completed_on_behalf_of"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_task_instances_creator_id"), ["creator_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_task_instances_location_id_business_day_status"),
            ["location_id", "business_day", "status"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_task_instances_location_id_check_kind_due_at"),
            ["location_id", "check_kind", "due_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_task_instances_location_id_status_business_day"),
            ["location_id", "status", "business_day"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_task_instances_photo_added_by"), ["photo_added_by"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_task_instances_skipped_by"), ["skipped_by"], unique=False
        )

    op.create_table(
        "translation_requests",
        sa.Column("procedure_id", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("asker_id", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["asker_id"],
            ["memberships.id"],
            name=op.f("fk_translation_requests_asker_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_translation_requests_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["procedure_id"],
            ["procedures.id"],
            name=op.f("fk_translation_requests_procedure_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "procedure_id", "language", "asker_id", name=op.f("pk_translation_requests")
        ),
    )
    with op.batch_alter_table("translation_requests", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_translation_requests_asker_id"), ["asker_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_translation_requests_location_id"), ["location_id"], unique=False
        )

    op.create_table(
        "check_logs",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("cleaning", "safety", name="checkkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("task_instance_id", sa.Text(), nullable=False),
        sa.Column("signed_by", sa.Text(), nullable=False),
        sa.Column("signed_at", sa.DateTime(), nullable=False),
        sa.Column("received_at", sa.DateTime(), nullable=False),
        sa.Column("revoked_by", sa.Text(), nullable=True),
        sa.Column("revoked_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_check_logs_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["revoked_by"],
            ["memberships.id"],
            name=op.f("fk_check_logs_revoked_by"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["signed_by"],
            ["memberships.id"],
            name=op.f("fk_check_logs_signed_by"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["task_instance_id"],
            ["task_instances.id"],
            name=op.f("fk_check_logs_task_instance_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_logs")),
    )
    with op.batch_alter_table("check_logs", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_check_logs_location_id"), ["location_id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_check_logs_revoked_by"), ["revoked_by"], unique=False)
        batch_op.create_index(batch_op.f("ix_check_logs_signed_by"), ["signed_by"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_check_logs_task_instance_id"), ["task_instance_id"], unique=False
        )

    op.create_table(
        "comment_threads",
        sa.Column("task_id", sa.Text(), nullable=False),
        sa.Column("comment_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["task_id"],
            ["task_instances.id"],
            name=op.f("fk_comment_threads_task_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("task_id", name=op.f("pk_comment_threads")),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("task_id", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Text(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("mentioned_membership_ids", sa.JSON(), nullable=False),
        sa.Column("mentioned_role_tags", sa.JSON(), nullable=False),
        sa.Column("mentions_managers", sa.Boolean(), nullable=False),
        sa.Column("reply_to_id", sa.Text(), nullable=True),
        sa.Column("photo_paths", sa.JSON(), nullable=False),
        sa.Column("pin_to_next_instance", sa.Boolean(), nullable=False),
        sa.Column("reactions", sa.JSON(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(), nullable=False),
        sa.Column("edited_at", sa.DateTime(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(), nullable=True),
        sa.Column("created_by_user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["memberships.id"],
            name=op.f("fk_comments_author_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reply_to_id"],
            ["comments.id"],
            name=op.f("fk_comments_reply_to_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["task_id"], ["task_instances.id"], name=op.f("fk_comments_task_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint("task_id", "sequence", name=op.f("uq_comments_task_id_sequence")),
    )
    with op.batch_alter_table("comments", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_comments_author_id"), ["author_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_comments_reply_to_id"), ["reply_to_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_comments_task_id_pin_to_next_instance_sequence"),
            ["task_id", "pin_to_next_instance", "sequence"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_comments_task_id_revision"), ["task_id", "revision"], unique=False
        )

    op.create_table(
        "media_attachments",
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum(
                "task", "comment", "procedure", name="recordtype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Text(), nullable=False),
        sa.Column("task_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["path"], ["media.path"], name=op.f("fk_media_attachments_path"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["task_id"],
            ["task_instances.id"],
            name=op.f("fk_media_attachments_task_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "path", "record_type", "record_id", name=op.f("pk_media_attachments")
        ),
    )
    with op.batch_alter_table("media_attachments", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_media_attachments_record_id"), ["record_id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_media_attachments_task_id"), ["task_id"], unique=False)

    op.create_table(
        "notifications",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "comment",
                "mention",
                "reply",
                "taskAssigned",
                "taskReopened",
                "shiftAutoClosed",
                "shiftChanged",
                "temperatureFailed",
                "questionEscalated",
                "questionReplied",
                "translationRequested",
                "translationPublished",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_name", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("task_id", sa.Text(), nullable=True),
        sa.Column("target_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("read_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_notifications_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["task_id"],
            ["task_instances.id"],
            name=op.f("fk_notifications_task_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    with op.batch_alter_table("notifications", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_notifications_location_id"), ["location_id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_notifications_target_id"), ["target_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_notifications_task_id"), ["task_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_notifications_user_id_created_at"),
            ["user_id", "created_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_user_id_read_at"), ["user_id", "read_at"], unique=False
        )

    op.create_table(
        "task_events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("task_id", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "checked",
                "unchecked",
                "photoAdded",
                "photoKept",
                "completed",
                "undone",
                "reopened",
                "skipped",
                name="taskeventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_path", sa.Text(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(), nullable=False),
        sa.Column("received_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["memberships.id"],
            name=op.f("fk_task_events_actor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["task_id"],
            ["task_instances.id"],
            name=op.f("fk_task_events_task_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_events")),
        sa.UniqueConstraint("task_id", "revision", name=op.f("uq_task_events_task_id_revision")),
    )
    with op.batch_alter_table("task_events", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_task_events_actor_id"), ["actor_id"], unique=False)

    op.create_table(
        "thread_participants",
        sa.Column("task_id", sa.Text(), nullable=False),
        sa.Column("membership_id", sa.Text(), nullable=False),
        sa.Column("read_sequence", sa.Integer(), nullable=False),
        sa.Column("has_commented", sa.Boolean(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_thread_participants_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["task_id"],
            ["task_instances.id"],
            name=op.f("fk_thread_participants_task_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("task_id", "membership_id", name=op.f("pk_thread_participants")),
    )
    with op.batch_alter_table("thread_participants", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_thread_participants_membership_id"), ["membership_id"], unique=False
        )
