from curlew.core.rate_limits import RateLimit


def consume_attempts(limit: RateLimit, subject: object, remaining_count: int = 0) -> None:
    for _ in range(limit.max_attempts - remaining_count):
        limit.record_attempt(subject)
