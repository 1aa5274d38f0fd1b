sign-in-email =
    .subject = Entre no Pinproof
    .introduction = Digite este código no aplicativo:
    .link-introduction = Ou entre pelo celular que tem o Pinproof:
    .button = Entrar
    .footer = Você pode usar este e-mail uma vez, em até { $minutes } minutos. Se não o solicitou, ignore-o e não compartilhe o código com ninguém.

invite-email =
    .subject = Participe de { $organization } no Pinproof
    .introduction = { $sender } convidou você para { $organization }. Entre no aplicativo Pinproof como { $email }, escolha participar de uma organização e digite este código:
    .link-introduction = Ou participe pelo celular que tem o Pinproof:
    .button = Aceitar convite
    .footer = O convite vale por { $days } dias e só funciona para { $email }. Se você não o esperava, pode ignorá-lo.

sign-in-page =
    .title = Entre no Pinproof
    .introduction = Continue no aplicativo para concluir o acesso.
    .button = Abrir o Pinproof
    .footer = O Pinproof está em outro aparelho? Digite nele o código do e-mail.

join-page =
    .title = Junte-se à sua equipe no Pinproof
    .introduction = Continue no aplicativo para aceitar o convite.
    .button = Abrir o Pinproof
    .footer = Nada acontece? Instale o Pinproof no celular, entre e digite o código do e-mail.
