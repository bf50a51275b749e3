from crewmark.schemas import ApiModel


class SoleOwnership(ApiModel):
    business_id: str
    business_name: str
