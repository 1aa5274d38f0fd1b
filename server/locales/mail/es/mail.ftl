sign-in-email =
    .subject = Inicia sesión en Pinproof
    .introduction = Escribe este código en la aplicación:
    .link-introduction = O inicia sesión desde el teléfono que tiene Pinproof:
    .button = Iniciar sesión
    .footer = Puedes usar este correo una vez, durante los próximos { $minutes } minutos. Si no lo pediste, ignóralo y no compartas el código con nadie.

invite-email =
    .subject = Únete a { $organization } en Pinproof
    .introduction = { $sender } te invitó a { $organization }. Inicia sesión en la aplicación Pinproof como { $email }, elige unirte a una organización y escribe este código:
    .link-introduction = O únete desde el teléfono que tiene Pinproof:
    .button = Aceptar invitación
    .footer = La invitación dura { $days } días y solo sirve para { $email }. Si no la esperabas, puedes ignorarla.

sign-in-page =
    .title = Inicia sesión en Pinproof
    .introduction = Continúa en la aplicación para terminar de iniciar sesión.
    .button = Abrir Pinproof
    .footer = ¿Pinproof está en otro dispositivo? Escribe allí el código del correo.

join-page =
    .title = Únete a tu equipo en Pinproof
    .introduction = Continúa en la aplicación para aceptar la invitación.
    .button = Abrir Pinproof
    .footer = ¿No pasa nada? Instala Pinproof en tu teléfono, inicia sesión y escribe el código del correo.
