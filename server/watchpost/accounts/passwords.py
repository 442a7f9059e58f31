from django.utils.crypto import get_random_string

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 128
PASSWORD_POLICY_MESSAGE = (
    f"Use at least {MIN_PASSWORD_LENGTH} characters, with a letter and a digit."
)


def meets_password_policy(password: str) -> bool:
    return (
        len(password) >= MIN_PASSWORD_LENGTH
        and any(character.isalpha() for character in password)
        and any(character.isdecimal() for character in password)
    )


def generate_password() -> str:
    while not meets_password_policy(password := get_random_string(16)):
        pass
    return password
