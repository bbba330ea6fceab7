use serde::{
    Deserialize, Deserializer,
    de::{DeserializeOwned, Error, IntoDeserializer},
};

const MAX_ITEM_COUNT: usize = 100;

/// A query parameter of up to 100 values, such as `types=sale,income`.
#[derive(Clone, Debug)]
pub struct CommaSeparated<T>(pub Vec<T>);

impl<T> Default for CommaSeparated<T> {
    fn default() -> Self {
        Self(Vec::new())
    }
}

impl<'de, T: DeserializeOwned> Deserialize<'de> for CommaSeparated<T> {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let items = String::deserialize(deserializer)?
            .split_terminator(',')
            .map(|item| T::deserialize(item.into_deserializer()))
            .collect::<Result<Vec<T>, D::Error>>()?;
        if items.len() > MAX_ITEM_COUNT {
            return Err(D::Error::custom(format!(
                "must have at most {MAX_ITEM_COUNT} values"
            )));
        }
        Ok(Self(items))
    }
}
