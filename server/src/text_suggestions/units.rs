//! Units of measurement, with their names in every supported language.

use super::words::{PhraseList, Word};

/// Symbol and names of the units that a written note abbreviates.
#[rustfmt::skip]
const ABBREVIATED_UNITS: &[(&str, &str)] = &[
    ("mm", "millimeter, millimeters, millimetre, millimetres, milímetro, milímetros"),
    ("cm", "centimeter, centimeters, centimetre, centimetres, centímetro, centímetros"),
    ("m", "meter, meters, metre, metres, metro, metros"),
    ("km", "kilometer, kilometers, kilometre, kilometres, quilômetro, quilômetros, quilómetro, \
         quilómetros, kilómetro, kilómetros"),
    ("mm²", "square millimeters, square millimetres, milímetros quadrados, milímetros cuadrados"),
    ("cm²", "square centimeters, square centimetres, centímetros quadrados, centímetros cuadrados"),
    ("m²", "square meter, square meters, square metre, square metres, meters squared, metres \
         squared, metro quadrado, metros quadrados, metro cuadrado, metros cuadrados"),
    ("m³", "cubic meter, cubic meters, cubic metre, cubic metres, metro cúbico, metros cúbicos"),
    ("cm³", "cubic centimeters, cubic centimetres, centímetros cúbicos"),
    ("L", "liter, liters, litre, litres, litro, litros"),
    ("mL", "milliliter, milliliters, millilitre, millilitres, mililitro, mililitros"),
    ("kg", "kilogram, kilograms, quilograma, quilogramas, kilogramo, kilogramos, quilo, quilos, \
         kilo, kilos"),
    ("V", "volt, volts, voltio, voltios"),
    ("kV", "kilovolt, kilovolts, quilovolt, quilovolts, kilovoltio, kilovoltios"),
    ("A", "amp, amps, ampere, amperes, ampère, ampères, amperio, amperios"),
    ("mA", "milliamp, milliamps, milliampere, milliamperes, miliampere, miliamperes, \
         miliamperio, miliamperios"),
    ("W", "watt, watts, vatio, vatios"),
    ("kW", "kilowatt, kilowatts, quilowatt, quilowatts, kilovatio, kilovatios"),
    ("Hz", "hertz, hercios"),
    ("kPa", "kilopascals, quilopascais, kilopascales"),
    ("MPa", "megapascal, megapascals, megapascais, megapascales"),
    ("dB", "decibels, decibéis, decibelios, decibeles"),
    ("°C", "degrees celsius, degrees centigrade, graus celsius, graus centígrados, grados \
         celsius, grados centígrados"),
    ("°F", "degrees fahrenheit, graus fahrenheit, grados fahrenheit"),
    ("%", "percent, per cent, por cento, por ciento"),
];

/// Units that are compared, but left as the user wrote them.
#[rustfmt::skip]
const VERBATIM_UNITS: &[(&str, &str)] = &[
    ("µm", "um, μm, micron, microns, mícrons, micras"),
    ("″", "inch, inches, polegada, polegadas, pulgada, pulgadas"),
    ("ft", "foot, feet, pé, pés, pie, pies"),
    ("yd", "yard, yards"),
    ("mi", "mile, miles"),
    ("lb", "lbs, pound, pounds, libra, libras"),
    ("g", "gram, grams, grama, gramas, gramo, gramos"),
    ("mg", "milligram, milligrams, miligrama, miligramas, miligramo, miligramos"),
    ("t", "ton, tons, tonne, tonnes, tonelada, toneladas"),
    ("gal", "gallon, gallons, galão, galões, galón, galones"),
    ("psi", "psi"),
    ("bar", "bar, bars, bares"),
    ("Pa", "pascals, pascais, pascales"),
    ("kN", "kilonewton, kilonewtons"),
    ("Nm", "newton meters, newton metres"),
    ("Ω", "ohm, ohms, ohmio, ohmios"),
    ("ppm", "ppm"),
    ("rpm", "rpm"),
    ("°", "degree, degrees, grau, graus, grado, grados"),
    ("s", "second, seconds, segundo, segundos"),
    ("min", "minute, minutes, minuto, minutos"),
    ("h", "hour, hours, hora, horas"),
    ("d", "day, days, dia, dias, día, días"),
    ("wk", "week, weeks, semana, semanas"),
    ("mo", "month, months, mês, mes, meses"),
    ("yr", "year, years, ano, anos, año, años"),
];

pub struct Unit {
    pub symbol: &'static str,
    pub word_count: usize,
    pub is_abbreviated: bool,
}

/// Returns the unit with whose symbol or longest name `words` start.
pub fn match_unit(words: &[Word]) -> Option<Unit> {
    let first_word = words.first()?;
    [(ABBREVIATED_UNITS, true), (VERBATIM_UNITS, false)]
        .into_iter()
        .flat_map(|(units, is_abbreviated)| {
            units.iter().filter_map(move |&(symbol, names)| {
                let symbol_word_count = (first_word.text == symbol).then_some(1);
                Some(Unit {
                    symbol,
                    word_count: PhraseList(names).match_start(words).or(symbol_word_count)?,
                    is_abbreviated,
                })
            })
        })
        .max_by_key(|unit| unit.word_count)
}
