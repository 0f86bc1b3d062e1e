from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """A request or response body, with camelCase field names in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)
